import { formatPeriod } from '../../src/utils/dateFormats';

test.each([
  ['2027-01-04', '2027-01-08', []],
  ['2026-12-06', '2026-12-26', ['2026']],
  ['2025-12-06', '2026-01-05', ['2025', '2026']],
])('in 2027, the period from %s to %s names the years %j', (dateFrom, dateTo, expectedYears) => {
  const text = formatPeriod({ date_from: dateFrom, date_to: dateTo }, '2027-01-10');

  expect(text.match(/\d{4}/g) ?? []).toEqual(expectedYears);
});
