import { chooseOption, findButton, findText, pressButton } from '../../../e2e/support/actions';
import {
  listRecordRoutes,
  listRoutes,
  type RoleScreens,
  type Scene,
  type ScreenSpec,
} from './specs';

const REPORT_TYPES = [
  'hours-by-person',
  'contract-progress',
  'cash-flow',
  'stock-movements',
  'time-entries',
];

const ledger: ScreenSpec = { route: 'FinanceTab', params: { section: 'ledger' } };
const payouts: ScreenSpec = { route: 'FinanceTab', params: { section: 'payouts' } };
const contract: ScreenSpec = { route: 'ContractDetail', listPath: '/contracts?search=AUR' };
const unpaidPayout: ScreenSpec = { route: 'PayoutDetail', listPath: '/payouts?status=unpaid' };

function addStep(
  screen: ScreenSpec,
  name: string,
  run: (scene: Scene) => Promise<void>,
): ScreenSpec {
  return { ...screen, step: { name, run } };
}

async function openMemberPayout({ page }: Scene): Promise<void> {
  await pressButton(page, /Ana Lima/);
}

const contractScreens: ScreenSpec[] = [
  ...listRoutes('Contracts', 'ContractEditor'),
  contract,
  addStep({ ...contract, listPath: '/contracts?search=Escola' }, 'no-budget', ({ page, texts }) =>
    findText(page, texts.contracts.noBudget).waitFor(),
  ),
];

const ledgerScreens: ScreenSpec[] = [
  ledger,
  addStep(ledger, 'forecast', async ({ page, texts }) => {
    const chartName = texts.finance.balance.summary.split('.')[0];
    await page.getByRole('img', { name: chartName }).click({ position: { x: 200, y: 60 } });
  }),
  addStep(ledger, 'unpaid', ({ page, texts }) => chooseOption(page, texts.finance.filters.unpaid)),
  ...listRoutes('Transactions', 'TransactionEditor', 'FinanceSettings'),
  addStep({ route: 'TransactionEditor' }, 'errors', ({ page, texts }) =>
    pressButton(page, texts.common.save),
  ),
  ...listRecordRoutes('/transactions', 'TransactionDetail'),
];

const invoiceScreens: ScreenSpec[] = [
  { route: 'FinanceTab', params: { section: 'invoices' } },
  ...listRoutes('InvoiceEditor'),
  addStep(contract, 'invoice-from-work', ({ page, texts }) =>
    pressButton(page, texts.finance.contract.bill),
  ),
  ...listRecordRoutes('/invoices?status=overdue', 'InvoiceDetail', 'InvoicePayment'),
  addStep(
    { route: 'InvoiceDetail', listPath: '/invoices?status=overdue' },
    'entries',
    ({ page, texts }) => pressButton(page, new RegExp(`^${texts.invoices.work.title}:`)),
  ),
  addStep(
    { route: 'InvoiceDetail', listPath: '/invoices?status=draft' },
    'draft',
    ({ page, texts }) => findButton(page, texts.invoices.issue.action).waitFor(),
  ),
  addStep(
    { route: 'InvoiceDetail', listPath: '/invoices?status=paid' },
    'paid',
    ({ page, texts }) => findButton(page, texts.invoices.sharePdf).waitFor(),
  ),
];

const payoutScreens: ScreenSpec[] = [
  payouts,
  addStep(payouts, 'paid', ({ page, texts }) => chooseOption(page, texts.payouts.filters.paid)),
  addStep(payouts, 'one-person', openMemberPayout),
  addStep(payouts, 'adjustment', async (scene) => {
    await openMemberPayout(scene);
    await pressButton(scene.page, scene.texts.payouts.adjustments.open);
  }),
  ...listRoutes('PayoutEditor', 'Settlement'),
  addStep({ ...unpaidPayout, route: 'PayoutEditor' }, 'adjustments', ({ page }) =>
    findText(page, 'Adiantamento').waitFor(),
  ),
  unpaidPayout,
  addStep(unpaidPayout, 'pix', ({ page, texts }) => pressButton(page, texts.finance.pix.qrCode)),
  addStep(unpaidPayout, 'payment', ({ page, texts }) => pressButton(page, texts.payouts.pay.open)),
];

const reportScreens: ScreenSpec[] = [
  ...listRoutes('Reports'),
  ...REPORT_TYPES.map((type) => ({ route: 'Report' as const, params: { type } })),
  addStep({ route: 'Report', params: { type: 'cash-flow' } }, 'period', ({ page, texts }) =>
    pressButton(page, texts.common.period.thisMonth),
  ),
];

export const money: RoleScreens = {
  admin: [
    ...contractScreens,
    ...ledgerScreens,
    ...invoiceScreens,
    ...payoutScreens,
    ...reportScreens,
  ],
  staff: [...listRoutes('Contracts'), contract],
  provider: [
    ...listRoutes('Payouts', 'PixKey', 'Reports'),
    ...listRecordRoutes('/payouts', 'PayoutDetail'),
  ],
};
