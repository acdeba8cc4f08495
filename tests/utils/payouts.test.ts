import type { Schemas } from '../../src/api/types';
import {
  buildStatementFileName,
  calculatePayoutAmount,
  applyDirection,
  suggestPayoutPeriod,
} from '../../src/utils/payouts';
import { setLanguage } from '../support/language';

const TODAY = '2026-03-20';

function createOwedWork(first_date: string | null, last_date: string | null): Schemas['OwedWork'] {
  const totals = { amount: '200.00', minutes: 240, entry_count: 1, pending_count: 0 };
  return { member_id: 'id', member_name: 'Diego Souza', first_date, last_date, ...totals };
}

test('adjustments are added with their sign, to the cent', () => {
  const adjustments = [
    { description: 'Adiantamento', amount: applyDirection('0.30', 'deduction') },
    { description: 'Combustível', amount: applyDirection('0.20', 'addition') },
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

test('the file name of a statement has the payee in ASCII', async () => {
  await setLanguage('pt-BR');

  expect(buildStatementFileName({ member_name: 'João d’Ávila', date_to: TODAY })).toBe(
    'repasse-joao-d-avila-2026-03-20.pdf',
  );
});
