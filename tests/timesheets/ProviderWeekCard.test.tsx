import { screen } from '@testing-library/react-native';

import { ProviderWeekCard } from '../../src/components/timesheets/ProviderWeekCard';
import { setLanguage } from '../support/language';
import { advanceTime, renderSignedIn } from '../support/renderSignedIn';

const RETRY_DURATION_MS = 10_000;

function renderCard(getSummary: () => object) {
  const routes = {
    '/time-entries/week-sheet': () => ({ rows: [] }),
    '/time-entries/summary': getSummary,
  };
  return renderSignedIn(ProviderWeekCard, { routes });
}

function buildSummary(paidValue: string) {
  return {
    pending: { minutes: 0, value: '0.00' },
    approved: { minutes: 600, value: '500.00' },
    paid_value: paidValue,
  };
}

beforeAll(() => setLanguage('en'));

beforeEach(() => {
  jest.useFakeTimers();
});

test('paid work is subtracted from the approved value', async () => {
  await renderCard(() => buildSummary('200.00'));

  expect(screen.getByText(/300\.00 approved/)).toBeOnTheScreen();
});

test('a paid value of 0 is omitted', async () => {
  await renderCard(() => buildSummary('0.00'));

  expect(screen.queryByText(/paid/)).toBeNull();
});

test('a failed summary request offers a retry', async () => {
  await renderCard(() => {
    throw new Error('GET /time-entries/summary returned 500');
  });
  await advanceTime(RETRY_DURATION_MS);

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
