import type { Schemas } from '../../src/api/types';
import { buildLedgerQuery, describePaymentStatus } from '../../src/utils/transactions';
import { setLanguage } from '../support/language';

const MARCH = { date_from: '2026-03-01', date_to: '2026-03-31' };

beforeAll(() => setLanguage('en'));

test('the current month is split after today', () => {
  expect(buildLedgerQuery({}, MARCH, '2026-03-10')).toEqual({
    filters: { date_from: '2026-03-01', date_to: '2026-03-10' },
    upcomingPeriod: { date_from: '2026-03-11', date_to: '2026-03-31' },
  });
});

test.each(['2026-02-28', '2026-03-31', '2026-04-01'])('March is not split on %s', (today) => {
  expect(buildLedgerQuery({}, MARCH, today)).toEqual({ filters: MARCH });
});

test('a filter covers the whole month', () => {
  expect(buildLedgerQuery({ type: 'in' }, MARCH, '2026-03-10')).toEqual({
    filters: { type: 'in', ...MARCH },
  });
});

test('the unpaid filter includes earlier months', () => {
  expect(buildLedgerQuery({ paid: false }, MARCH, '2026-03-10')).toEqual({
    filters: { paid: false, date_to: '2026-03-31' },
  });
});

test.each([
  [null, 'Overdue'],
  ['payout-id', 'To pay'],
])('an unpaid past transaction with payout_id %s is "%s"', (payout_id, expectedLabel) => {
  const transaction = { type: 'out', paid: false, date: '2026-03-01', payout_id };

  const status = describePaymentStatus(transaction as Schemas['Transaction'], '2026-03-10');

  expect(status.label).toBe(expectedLabel);
});
