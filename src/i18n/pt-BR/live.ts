export const live = {
  lastUpdate: 'Última atualização: {{time}}',
  itemConfirmed: 'Este registro já foi enviado. Para alterá-lo, abra-o de novo na lista.',
};
