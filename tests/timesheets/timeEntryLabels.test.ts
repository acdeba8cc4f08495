import { describeFieldChanges } from '../../src/utils/timeEntryLabels';
import { setLanguage } from '../support/language';

beforeAll(() => setLanguage('en'));

test('a change to the daily rate omits the quantity', () => {
  const lines = describeFieldChanges([
    { field: 'kind', before: 'hourly', after: 'daily' },
    { field: 'quantity', before: null, after: '1.00' },
  ]);

  expect(lines).toEqual(['Type: Hourly → Daily rate']);
});

test('a change to piecework shows the quantity', () => {
  const lines = describeFieldChanges([
    { field: 'kind', before: 'hourly', after: 'piecework' },
    { field: 'quantity', before: null, after: '8.00' },
  ]);

  expect(lines).toContain('Quantity: — → 8');
});
