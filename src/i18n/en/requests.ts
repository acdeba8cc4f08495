export const requests = {
  title: 'Requests',
  request: 'Request',
  create: 'New request',
  edit: 'Edit request',
  saved: 'Request saved',
  searchLabel: 'Search by customer or contact',
  description: 'What the customer needs',
  receivedAt: 'Received',
  convert: 'Convert to order',
  openOrder: 'Open order {{number}}',
  status: {
    new: 'Awaiting triage',
    converted: 'Converted to an order',
    closed: 'Closed',
  },
  filters: {
    all: 'All',
    new: 'New',
    converted: 'Converted',
    closed: 'Closed',
  },
  empty: {
    title: 'No new requests',
    message: 'Write down what the customer asked for and convert it to a service order.',
  },
  close: {
    action: 'Close',
    title: 'Close without an order',
    reason: 'Reason',
    reasons: {
      solved: 'Solved by phone',
      withdrawn: 'No longer needed',
      duplicate: 'Duplicate',
      outOfArea: 'Outside our area',
    },
    confirm: 'Close request',
    summary: 'Reason: {{reason}}',
    done: 'Request closed',
  },
  reopen: {
    action: 'Reopen request',
    done: 'Request reopened',
  },
  home: {
    title: 'New requests',
    empty: 'Triage is up to date.',
  },
};
