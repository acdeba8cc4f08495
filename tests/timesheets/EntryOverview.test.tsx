import { screen } from '@testing-library/react-native';

import { EntryOverview } from '../../src/components/timesheets/EntryOverview';
import { setLanguage } from '../support/language';
import { renderSignedIn } from '../support/renderSignedIn';
import { buildEntry } from './entries';

beforeAll(() => setLanguage('en'));

beforeEach(() => {
  jest.useFakeTimers();
});

test.each([
  ['staff', 1],
  ['admin', 0],
  ['provider', 0],
] as const)('role %s sees %i review notices on its own entry', async (role, expectedCount) => {
  await renderSignedIn(() => <EntryOverview entry={buildEntry()} />, { role });

  expect(screen.queryAllByText(/approve your own hours/)).toHaveLength(expectedCount);
});
