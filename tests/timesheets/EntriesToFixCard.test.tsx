import { screen } from '@testing-library/react-native';

import { EntriesToFixCard } from '../../src/components/timesheets/EntriesToFixCard';
import { setLanguage } from '../support/language';
import { renderSignedIn } from '../support/renderSignedIn';

function buildRoutes(rejectedDates: string[]) {
  return {
    '/time-entries/summary': ({ date_from }: Record<string, unknown>) => ({
      rejected: { count: rejectedDates.filter((date) => date >= String(date_from)).length },
    }),
  };
}

beforeAll(() => setLanguage('en'));

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2026-03-09T12:00Z') });
});

test("on Monday, the card shows the rejection of Friday's entry", async () => {
  await renderSignedIn(EntriesToFixCard, { routes: buildRoutes(['2026-03-06']) });

  expect(screen.getByText('1 entry rejected')).toBeOnTheScreen();
});

test('the card counts the queued entries that the server refused', async () => {
  await renderSignedIn(EntriesToFixCard, {
    routes: buildRoutes([]),
    queueItems: [
      { kind: 'time_entry', state: 'failed' },
      { kind: 'time_entry', state: 'queued' },
    ],
  });

  expect(screen.getByText('1 entry not sent')).toBeOnTheScreen();
});
