import { screen } from '@testing-library/react-native';

import { ProviderWeekCard } from '../../src/components/timesheets/ProviderWeekCard';
import { setLanguage } from '../support/language';
import { renderSignedIn } from '../support/renderSignedIn';

const NO_TOTALS = { count: 0, minutes: 0, value: '0.00' };

function buildRoutes(rejectedDates: string[]) {
  return {
    '/time-entries/week-sheet': () => ({ rows: [] }),
    '/time-entries/summary': ({ date_from }: Record<string, unknown>) => ({
      pending: NO_TOTALS,
      approved: NO_TOTALS,
      rejected: { count: rejectedDates.filter((date) => date >= String(date_from)).length },
      paid_value: '0.00',
    }),
  };
}

beforeAll(() => setLanguage('en'));

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2026-03-09T12:00Z') });
});

test("on Monday, the card shows the rejection of Friday's entry", async () => {
  await renderSignedIn(ProviderWeekCard, { routes: buildRoutes(['2026-03-06']) });

  expect(screen.getByText('1 entry rejected')).toBeOnTheScreen();
});

test('the card counts the queued entries that the server refused', async () => {
  await renderSignedIn(ProviderWeekCard, {
    routes: buildRoutes([]),
    queueItems: [
      { kind: 'time_entry', state: 'failed' },
      { kind: 'time_entry', state: 'queued' },
    ],
  });

  expect(screen.getByText('1 entry not sent')).toBeOnTheScreen();
});
