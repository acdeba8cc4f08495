export const reports = {
  title: 'Relatórios',
  monthHeadline: 'Horas aprovadas neste mês',
  export: 'Exportar CSV',
  chartSummary: 'Gráfico: {{title}}. Maior coluna: {{peak}}.',
  empty: {
    title: 'Nada neste período',
    message: 'Escolha outro período no alto da tela.',
  },
  types: {
    'hours-by-person': {
      title: 'Horas por pessoa',
      description: 'Total de horas e valores',
      fileName: 'horas-por-pessoa',
    },
    'time-entries': {
      title: 'Apontamentos',
      description: 'O trabalho de cada dia',
      fileName: 'apontamentos',
    },
    'contract-progress': {
      title: 'Avanço dos contratos',
      description: 'Trabalho feito e orçamento usado',
      fileName: 'avanco-dos-contratos',
    },
    'cash-flow': {
      title: 'Fluxo de caixa',
      description: 'Entradas e saídas por categoria',
      fileName: 'fluxo-de-caixa',
    },
    'stock-movements': {
      title: 'Movimento de estoque',
      description: 'O que entrou e saiu, por item',
      fileName: 'movimento-de-estoque',
    },
  },
  charts: {
    people: 'Quem mais trabalhou',
    hours: 'Horas no período',
    contracts: 'Contratos com mais horas',
    cash: 'Entradas e saídas (R$)',
    stock: 'Movimentações no período',
  },
  work: {
    approvedHours: 'Horas aprovadas',
    pendingHours: 'Horas pendentes',
    approvedValue: 'Valor aprovado',
    pending: 'Aguardando aprovação',
    approvedLine: 'Aprovado: {{work}}',
    pendingLine: 'Pendente: {{work}}',
  },
  contracts: {
    headline: 'Horas aprovadas em contratos',
    inPeriod: 'No período',
    noWork: 'Sem apontamentos no período',
  },
  cash: {
    headline: 'Resultado do período',
    opening: 'Saldo inicial',
    closing: 'Saldo final',
    count_one: '1 lançamento',
    count_other: '{{count}} lançamentos',
  },
  stock: {
    headline: 'Movimentações',
    items: 'Itens movimentados',
    onHand: 'em estoque hoje',
    counts: {
      in: 'Entradas',
      out: 'Saídas',
      adjust: 'Ajustes',
    },
    quantities: {
      in: 'Entrada {{quantity}}',
      out: 'Saída {{quantity}}',
      adjust: 'Ajuste {{quantity}}',
    },
  },
};
