import { screen } from '@testing-library/react-native';

import { NewRequestsCard } from '../../src/components/requests/NewRequestsCard';
import { setLanguage } from '../support/language';
import { advanceTime, renderSignedIn } from '../support/renderSignedIn';

const RETRY_DURATION_MS = 10_000;

function throwServerError(): never {
  throw new Error('GET /customer-requests/summary returned 500');
}

beforeAll(() => setLanguage('pt-BR'));
beforeEach(() => jest.useFakeTimers());

test('a count that failed to load is reported', async () => {
  const routes = { '/customer-requests/summary': throwServerError };

  await renderSignedIn(NewRequestsCard, { role: 'staff', routes });
  await advanceTime(RETRY_DURATION_MS);

  expect(screen.getByText('Não foi possível carregar')).toBeOnTheScreen();
});
