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
      description: 'Horas e valores de cada um',
      fileName: 'horas-por-pessoa',
    },
    'time-entries': {
      title: 'Apontamentos',
      description: 'Dia a dia, um por linha no CSV',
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
    pending: 'Pendente, fora do total',
    approvedLine: 'Aprovado: {{work}}',
    pendingLine: 'Pendente: {{work}}',
  },
  contracts: {
    headline: 'Horas aprovadas em contratos',
    toDate: 'Até hoje: {{progress}}',
    inPeriod: 'No período',
    noWork: 'Sem apontamentos no período',
  },
  cash: {
    headline: 'Resultado do que foi pago',
    in: 'Entradas',
    out: 'Saídas',
    opening: 'Saldo inicial',
    closing: 'Saldo final',
    count_one: '1 lançamento',
    count_other: '{{count}} lançamentos',
    unpaid: {
      in: 'Mais {{amount}} a receber',
      out: 'Mais {{amount}} a pagar',
    },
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
