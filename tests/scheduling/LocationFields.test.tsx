import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { LocationForm } from '../../src/components/locations/LocationForm';
import { setLanguage } from '../support/language';
import { advanceTime, renderSignedIn } from '../support/renderSignedIn';

async function requestPosition(status: 'denied' | 'blocked'): Promise<void> {
  await renderSignedIn(() => <LocationForm />, {
    role: 'staff',
    services: { location: { getPosition: async () => ({ status }) } },
  });
  fireEvent.press(screen.getByText('My position'));
  await advanceTime();
}

beforeAll(() => setLanguage('en'));
beforeEach(() => jest.useFakeTimers());

test('a blocked permission offers the phone settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await requestPosition('blocked');

  fireEvent.press(screen.getByText('Open phone settings'));

  expect(openSettings).toHaveBeenCalled();
});

test('a permission that can be requested again does not offer the phone settings', async () => {
  await requestPosition('denied');

  expect(screen.queryByText('Open phone settings')).toBeNull();
});
