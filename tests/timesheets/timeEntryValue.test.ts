import table from '../../server/prumo/timesheets/tests/value_cases.json';
import type { Schemas } from '../../src/api/types';
import {
  calculateWorkedMinutes,
  findRateInForce,
  priceEntry,
} from '../../src/utils/timeEntryValue';

const RATES = [
  { effective_from: '2026-03-01', hourly_rate: '60.00', daily_rate: '300.00' },
  { effective_from: '2026-01-01', hourly_rate: '50.00', daily_rate: '300.00' },
];

test.each(table.cases)('$name', (valueCase) => {
  const rates = { ...table.default_rates, ...valueCase.rates };
  const minutes = calculateWorkedMinutes(valueCase.entry);

  const price = priceEntry({
    minutes,
    kind: (valueCase.entry.kind ?? null) as Schemas['EntryKind'] | null,
    quantity: valueCase.entry.quantity ?? null,
    hourlyRate: rates.hourly,
    dailyRate: rates.daily,
    pieceRate: rates.piece,
    hasOtherDaily: valueCase.has_other_daily ?? false,
  });

  expect({ minutes, ...price }).toMatchObject(valueCase.expected);
});

test.each([
  ['2025-12-31', '50.00'],
  ['2026-02-28', '50.00'],
  ['2026-03-01', '60.00'],
])('the hourly rate in force on %s is %s', (date, expectedRate) => {
  expect(findRateInForce(RATES, date)?.hourly_rate).toBe(expectedRate);
});
