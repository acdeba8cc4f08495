import type { Schemas } from '../../src/api/types';
import {
  findCurrentIndex,
  listBalancePoints,
  splitChartValues,
  summarizeBalance,
} from '../../src/utils/balanceSeries';
import { setLanguage } from '../support/language';

const HISTORY: Schemas['BalanceHistory'] = {
  today: '2026-03-02',
  starting_balance: '100.00',
  totals: { paid_in: '0', paid_out: '0', paid_net: '0', unpaid_in: '0', unpaid_out: '0' },
  days: [
    { date: '2026-03-01', balance: '100.00', forecast: null },
    { date: '2026-03-02', balance: '-50.00', forecast: '20.00' },
    { date: '2026-03-03', balance: '-50.00', forecast: '950.00' },
  ],
};

test('the line is solid up to today and a forecast after it', () => {
  expect(splitChartValues(listBalancePoints(HISTORY))).toEqual({
    values: [100, -50],
    forecastValues: [950],
  });
});

test('a period that does not contain today opens on its last day', () => {
  expect(findCurrentIndex({ ...HISTORY, today: '2026-04-10' })).toBe(2);
});

test('the summary gives the starting, current and forecast balances', async () => {
  await setLanguage('en');

  expect(summarizeBalance(HISTORY).replace(/\s/g, ' ')).toBe(
    'Balance chart. Starts at R$ 100.00. Balance on 2 Mar: − R$ 50.00. Forecast for 3 Mar: R$ 950.00.',
  );
});
