export const live = {
  lastUpdate: 'Last updated: {{time}}',
  itemConfirmed: 'This item was already sent. To change it, open it again from the list.',
};
