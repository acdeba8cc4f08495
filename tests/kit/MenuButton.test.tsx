import { act, fireEvent, screen } from '@testing-library/react-native';
import Trash from 'lucide-react-native/icons/trash';

import { MenuButton } from '../../src/components/layout/MenuButton';
import { setNetworkConnected } from '../../src/state/connectionSlice';
import { mockHardwareBack } from '../support/hardwareBack';
import { renderKit } from '../support/kit';
import { setLanguage } from '../support/language';

function openMenu({ isOnline, worksOffline }: { isOnline: boolean; worksOffline?: boolean }) {
  const action = { label: 'Delete', icon: Trash, worksOffline, onPress: jest.fn() };
  const { store } = renderKit(<MenuButton title="Contract" actions={[action]} />);
  fireEvent.press(screen.getByLabelText('More actions'));
  act(() => void store.dispatch(setNetworkConnected(isOnline)));
}

beforeAll(() => setLanguage('en'));

test.each([
  [{ isOnline: true }, false],
  [{ isOnline: false }, true],
  [{ isOnline: false, worksOffline: true }, false],
])('an action with %j has disabled=%s', (options, disabled) => {
  openMenu(options);

  expect(screen.getByRole('button', { name: 'Delete', disabled })).toBeOnTheScreen();
});

test('an offline menu says why its actions are disabled', () => {
  openMenu({ isOnline: false });

  expect(screen.getByText('Available when you are back online.')).toBeOnTheScreen();
});

test("Android's back button closes the menu", () => {
  const pressBack = mockHardwareBack();
  openMenu({ isOnline: true });

  pressBack();

  expect(screen.queryByText('Delete')).toBeNull();
});
