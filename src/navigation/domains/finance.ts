import { MonthBalanceCard } from '../../components/finance/MonthBalanceCard';
import { FinanceScreen } from '../../screens/finance/FinanceScreen';
import { FinanceSettingsScreen } from '../../screens/finance/FinanceSettingsScreen';
import { TransactionDetailScreen } from '../../screens/finance/TransactionDetailScreen';
import { TransactionEditorScreen } from '../../screens/finance/TransactionEditorScreen';
import { TransactionsScreen } from '../../screens/finance/TransactionsScreen';
import { InvoiceDetailScreen } from '../../screens/invoices/InvoiceDetailScreen';
import { InvoiceEditorScreen } from '../../screens/invoices/InvoiceEditorScreen';
import { InvoicePaymentScreen } from '../../screens/invoices/InvoicePaymentScreen';
import { InvoicesScreen } from '../../screens/invoices/InvoicesScreen';
import type { Domain } from '../domain';

export const finance: Domain = {
  screens: {
    Transactions: TransactionsScreen,
    TransactionDetail: TransactionDetailScreen,
    TransactionEditor: TransactionEditorScreen,
    FinanceSettings: FinanceSettingsScreen,
    Invoices: InvoicesScreen,
    InvoiceDetail: InvoiceDetailScreen,
    InvoiceEditor: InvoiceEditorScreen,
    InvoicePayment: InvoicePaymentScreen,
  },
  tabs: { FinanceTab: FinanceScreen },
  homeCards: { admin: [MonthBalanceCard] },
};
