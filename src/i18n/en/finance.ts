export const finance = {
  title: 'Finance',
  sections: {
    ledger: 'Ledger',
    invoices: 'Invoices',
    payouts: 'Payouts',
  },
  transaction: 'Transaction',
  transactions: 'Transactions',
  create: 'New transaction',
  edit: 'Edit transaction',
  saved: 'Transaction saved',
  payout: 'Payout',
  payoutTo: 'Payout · {{name}}',
  labor: 'Labour',
  types: {
    in: 'Money in',
    out: 'Money out',
  },
  status: {
    paid: {
      in: 'Received',
      out: 'Paid',
    },
    unpaid: {
      in: 'To receive',
      out: 'To pay',
    },
    late: 'Late',
  },
  filters: {
    paid: 'Paid',
    unpaid: 'Unpaid',
  },
  totals: {
    paid: {
      in: 'Money in',
      out: 'Money out',
    },
    unpaid: {
      in: '{{amount}} to receive',
      out: '{{amount}} to pay',
    },
  },
  balance: {
    title: 'Balance',
    month: '{{month}} balance',
    on: 'Balance on {{date}}',
    forecastOn: 'Forecast for {{date}}',
    starting: 'At the start of the month',
    summary: 'Balance chart. Starts at {{amount}}.',
  },
  axis: {
    thousands: '{{value}}k',
    millions: '{{value}}M',
  },
  empty: {
    title: 'No transactions in this period',
    message:
      'Record what comes in and goes out. Paid invoices and payouts appear here by themselves.',
  },
  fields: {
    type: 'Type',
    amount: 'Amount',
    category: 'Category',
    description: 'Description',
    date: 'Date',
    dueDate: 'Due date',
    paidHint: 'Counts in the balance on the date above.',
    unpaidHint: 'Counts only in the forecast for now.',
    contractHint: 'Counts in the contract’s margin, which already includes logged labour.',
  },
  categories: {
    services: 'Services',
    sales: 'Material sales',
    capital: 'Capital',
    materials: 'Materials',
    fuel: 'Fuel',
    taxes: 'Taxes',
    rent: 'Rent',
    payroll: 'Payroll',
  },
  pay: {
    action: {
      in: 'Mark as received today',
      out: 'Mark as paid today',
    },
    done: {
      in: 'Marked as received',
      out: 'Marked as paid',
    },
  },
  delete: {
    title: 'Delete this transaction?',
    message: 'It leaves the balance, the forecast and the reports.',
    done: 'Transaction deleted',
  },
  linked: {
    invoice: 'Created by an invoice. To correct it, undo the payment there.',
    payout: 'Created by a payout. Open the payout to pay or correct it.',
  },
  settings: {
    title: 'Finance settings',
    cash: 'Cash',
    openingBalance: 'Opening balance',
    openingBalanceHint: 'What the company had before its first transaction.',
    isNegative: 'The balance was negative',
    pix: 'Company Pix',
    pixHint: 'Each invoice carries a QR code for its exact amount.',
    pixKey: 'Pix key',
    pixKeyHint: 'CNPJ, CPF, email, phone number with +55 or random key.',
    pixCity: 'City',
  },
  contract: {
    invoiced: 'Invoiced',
    received: 'Received',
    otherIncome: 'Other income',
    otherCosts: 'Other costs',
    margin: 'Margin',
    unbilled: 'Approved work to bill',
    bill: 'Bill work',
  },
};
