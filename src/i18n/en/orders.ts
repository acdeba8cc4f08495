export const orders = { order: 'Service order' };
