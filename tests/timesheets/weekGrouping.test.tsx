import { screen } from '@testing-library/react-native';

import { TimeEntriesScreen } from '../../src/screens/timesheets/TimeEntriesScreen';
import { setLanguage } from '../support/language';
import { renderSignedIn } from '../support/renderSignedIn';
import { buildEntry } from './entries';

const NO_TOTALS = { count: 0, minutes: 0 };
// Two entries of 4 hours on Tuesday, one on Monday, and one of 5 hours in the week before.
const ENTRIES = [
  { date: '2026-03-10', day_minutes: 480 },
  { date: '2026-03-10', day_minutes: 480 },
  { date: '2026-03-09', day_minutes: 240 },
  { date: '2026-03-06', day_minutes: 300 },
].map((values, index) => ({ ...buildEntry({ id: `${index}` }), ...values }));

/** With `nextCursor`, the second page stays pending. */
function renderProviderList(nextCursor: string | null) {
  const routes = {
    '/time-entries': ({ cursor }: Record<string, unknown>) =>
      cursor ? new Promise(() => {}) : { results: ENTRIES, next_cursor: nextCursor },
    '/time-entries/summary': () => ({ pending: NO_TOTALS, approved: NO_TOTALS }),
  };
  return renderSignedIn(TimeEntriesScreen, { routes });
}

beforeAll(() => setLanguage('en'));

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2026-03-11T12:00Z') });
});

test("a provider's entries are grouped by week", async () => {
  await renderProviderList(null);

  expect(screen.getAllByText(/^(This|Last) week$/)).toHaveLength(2);
});

test("a week's total counts each date once", async () => {
  await renderProviderList(null);

  expect(screen.getByText('12h 00')).toBeOnTheScreen();
});

test.each([
  [null, 1],
  ['second-page', 0],
])('with next_cursor %s, the last week shows %i totals', async (nextCursor, expectedCount) => {
  await renderProviderList(nextCursor);

  expect(screen.queryAllByText('5h 00')).toHaveLength(expectedCount);
});
