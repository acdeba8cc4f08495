import { listRecordRoutes, listRoutes, type RoleScreens } from './specs';

const REPORT_TYPES = [
  'hours-by-person',
  'contract-progress',
  'cash-flow',
  'stock-movements',
  'time-entries',
];

export const money: RoleScreens = {
  admin: [
    ...['ledger', 'invoices', 'payouts'].map((section) => ({
      route: 'FinanceTab' as const,
      params: { section },
    })),
    ...listRoutes('Contracts', 'ContractEditor'),
    ...listRecordRoutes('/contracts?search=AUR', 'ContractDetail'),
    ...listRoutes('Transactions', 'TransactionEditor', 'FinanceSettings', 'InvoiceEditor'),
    ...listRecordRoutes('/transactions', 'TransactionDetail'),
    ...listRecordRoutes('/invoices?status=overdue', 'InvoiceDetail', 'InvoicePayment'),
    ...listRoutes('PayoutEditor', 'Settlement', 'Reports'),
    ...listRecordRoutes('/payouts', 'PayoutDetail'),
    ...REPORT_TYPES.map((type) => ({ route: 'Report' as const, params: { type } })),
  ],
  provider: listRoutes('Payouts', 'PixKey'),
};
