import type { Schemas } from '../../src/api/types';
import {
  buildStatementFileName,
  calculatePayoutAmount,
  signAmount,
  suggestPayoutPeriod,
} from '../../src/utils/payouts';
import { detectPixKeyType, formatPixKey, preparePixKey } from '../../src/utils/pixKeys';
import { setLanguage } from '../support/language';

const TODAY = '2026-03-20';

function createOwedWork(first_date: string | null, last_date: string | null): Schemas['OwedWork'] {
  const totals = { amount: '200.00', minutes: 240, entry_count: 1, pending_count: 0 };
  return { member_id: 'id', member_name: 'Diego Souza', first_date, last_date, ...totals };
}

test('adjustments are added with their sign, to the cent', () => {
  const adjustments = [
    { description: 'Adiantamento', amount: signAmount('0.30', 'deduction') },
    { description: 'Combustível', amount: signAmount('0.20', 'addition') },
  ];

  expect(calculatePayoutAmount('0.10', adjustments)).toBe('0.00');
});

test.each([
  [
    [createOwedWork('2026-03-09', '2026-03-10'), createOwedWork('2026-02-02', '2026-02-03')],
    '2026-02-02',
    TODAY,
  ],
  [[createOwedWork('2026-03-09', '2026-03-25')], '2026-03-09', '2026-03-25'],
  [[createOwedWork(null, null)], '2026-03-01', TODAY],
])('the suggested period covers all owed work (%#)', (owedWork, date_from, date_to) => {
  expect(suggestPayoutPeriod(owedWork, TODAY)).toEqual({ date_from, date_to });
});

test.each([
  ['52998224725', 'taxId', '529.982.247-25'],
  ['12ABC34501DE35', 'taxId', '12.ABC.345/01DE-35'],
  ['+5511912345678', 'phone', '(11) 91234-5678'],
  ['diego@example.com', 'email', 'diego@example.com'],
  ['123e4567-e12b-12d1-a456-426655440000', 'random', '123e4567-e12b-12d1-a456-426655440000'],
])('key %s is a %s shown as %s', (key, expectedType, expectedText) => {
  expect([detectPixKeyType(key), formatPixKey(key)]).toEqual([expectedType, expectedText]);
});

test('only a phone number gains the country code', () => {
  expect(preparePixKey('11912345678', 'phone')).toBe('+55 11912345678');
  expect(preparePixKey('52998224725', 'taxId')).toBe('52998224725');
});

test('the file name of a statement has the payee in ASCII', async () => {
  await setLanguage('pt-BR');

  expect(buildStatementFileName({ member_name: 'João d’Ávila', date_to: TODAY })).toBe(
    'repasse-joao-d-avila-2026-03-20.pdf',
  );
});
