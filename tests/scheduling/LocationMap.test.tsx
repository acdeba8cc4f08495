import { act, render, screen } from '@testing-library/react-native';

import { LocationMap } from '../../src/components/locations/LocationMap';
import { RuntimeContext, type Runtime } from '../../src/runtime';
import type { Services } from '../../src/services/types';
import { setLanguage } from '../support/language';

const LOCATION = { address: 'Rua das Acácias, 420', lat: -23.5505, lng: -46.6333 };

function renderMap(MapView: Services['MapView']): void {
  render(
    <RuntimeContext value={{ services: { MapView } } as Runtime}>
      <LocationMap location={LOCATION} />
    </RuntimeContext>,
  );
}

beforeAll(() => setLanguage('en'));
beforeEach(() => jest.useFakeTimers());

test('without a Maps key, the address and coordinates are shown as text', () => {
  renderMap(null);

  expect(screen.getByText('Rua das Acácias, 420')).toBeOnTheScreen();
  expect(screen.getByText('-23.550500, -46.633300')).toBeOnTheScreen();
});

test('a map whose tiles never load is replaced by a notice', () => {
  renderMap(() => null);

  act(() => jest.runOnlyPendingTimers());

  expect(screen.getByText(/The map did not load/)).toBeOnTheScreen();
});

test('the map is one labeled image for a screen reader', () => {
  renderMap(() => null);

  expect(screen.getByRole('img', { name: 'Map of the location' })).toBeOnTheScreen();
});
