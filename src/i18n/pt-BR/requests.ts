export const requests = {
  title: 'Chamados',
  request: 'Chamado',
  create: 'Novo chamado',
  edit: 'Editar chamado',
  saved: 'Chamado salvo',
  searchLabel: 'Buscar por cliente ou contato',
  description: 'O que o cliente precisa',
  receivedAt: 'Recebido',
  convert: 'Converter em OS',
  openOrder: 'Abrir OS {{number}}',
  status: {
    new: 'Aguardando triagem',
    converted: 'Convertido em OS',
    closed: 'Encerrado',
  },
  filters: {
    all: 'Todos',
    new: 'Novos',
    converted: 'Convertidos',
    closed: 'Encerrados',
  },
  empty: {
    title: 'Nenhum chamado novo',
    message: 'Anote o que o cliente pediu e converta em ordem de serviço.',
  },
  close: {
    action: 'Encerrar',
    title: 'Encerrar sem criar ordem',
    reason: 'Motivo',
    reasons: {
      solved: 'Resolvido por telefone',
      withdrawn: 'Cliente desistiu',
      duplicate: 'Duplicado',
      outOfArea: 'Fora da área',
    },
    confirm: 'Encerrar chamado',
    summary: 'Motivo: {{reason}}',
    done: 'Chamado encerrado',
  },
  reopen: {
    action: 'Reabrir chamado',
    done: 'Chamado reaberto',
  },
  home: {
    title: 'Chamados novos',
    empty: 'Triagem em dia.',
  },
};
