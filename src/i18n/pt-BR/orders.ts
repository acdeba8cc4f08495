export const orders = { order: 'Ordem de serviço' };
