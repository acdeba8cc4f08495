export const reports = {
  title: 'Reports',
  monthHeadline: 'Approved hours this month',
  export: 'Export CSV',
  chartSummary: 'Chart: {{title}}. Highest column: {{peak}}.',
  empty: {
    title: 'Nothing in this period',
    message: 'Choose another period at the top of the screen.',
  },
  types: {
    'hours-by-person': {
      title: 'Hours by person',
      description: 'Total hours and value',
      fileName: 'hours-by-person',
    },
    'time-entries': {
      title: 'Time entries',
      description: 'Each day’s work',
      fileName: 'time-entries',
    },
    'contract-progress': {
      title: 'Contract progress',
      description: 'Work done and budget used',
      fileName: 'contract-progress',
    },
    'cash-flow': {
      title: 'Cash flow',
      description: 'Money in and out by category',
      fileName: 'cash-flow',
    },
    'stock-movements': {
      title: 'Stock movements',
      description: 'What came in and went out, by item',
      fileName: 'stock-movements',
    },
  },
  charts: {
    people: 'Who worked the most',
    hours: 'Hours in the period',
    contracts: 'Contracts with the most hours',
    cash: 'Money in and out (R$)',
    stock: 'Movements in the period',
  },
  work: {
    approvedHours: 'Approved hours',
    pendingHours: 'Pending hours',
    approvedValue: 'Approved value',
    pending: 'Awaiting approval',
    approvedLine: 'Approved: {{work}}',
    pendingLine: 'Pending: {{work}}',
  },
  contracts: {
    headline: 'Approved hours on contracts',
    inPeriod: 'In the period',
    noWork: 'No entries in the period',
  },
  cash: {
    headline: 'Net cash flow',
    opening: 'Opening balance',
    closing: 'Closing balance',
    count_one: '1 transaction',
    count_other: '{{count}} transactions',
  },
  stock: {
    headline: 'Movements',
    items: 'Items moved',
    onHand: 'on hand today',
    counts: {
      in: 'In',
      out: 'Out',
      adjust: 'Adjustments',
    },
    quantities: {
      in: 'In {{quantity}}',
      out: 'Out {{quantity}}',
      adjust: 'Adjusted {{quantity}}',
    },
  },
};
