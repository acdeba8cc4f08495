export type TransactionFilters = {
  date_from?: string;
  date_to?: string;
  type?: 'in' | 'out';
  paid?: boolean;
  category?: string;
  contract_id?: string;
};

export type FinanceRoutes = {
  Transactions: TransactionFilters | undefined;
  TransactionDetail: { id: string };
  TransactionEditor: { id: string } | undefined;
  FinanceSettings: undefined;
  Invoices: { contract_id: string };
  InvoiceDetail: { id: string };
  InvoiceEditor: { id?: string; contract_id?: string } | undefined;
  InvoicePayment: { id: string };
};
