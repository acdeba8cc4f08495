export type FinanceRoutes = {
  TransactionDetail: { id: string };
  TransactionEditor: { id: string } | undefined;
  InvoiceDetail: { id: string };
  InvoiceEditor: { id?: string; contract_id?: string } | undefined;
};
