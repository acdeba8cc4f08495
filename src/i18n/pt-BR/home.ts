export const home = {
  tabs: {
    HomeTab: 'Início',
    HoursTab: 'Horas',
    CalendarTab: 'Agenda',
    FinanceTab: 'Financeiro',
    OrdersTab: 'Ordens',
    MoreTab: 'Mais',
  },
  greeting: {
    morning: 'Bom dia, {{name}}',
    afternoon: 'Boa tarde, {{name}}',
    evening: 'Boa noite, {{name}}',
  },
  assistant: 'Assistente',
  groups: {
    work: 'Dia a dia',
    records: 'Cadastros',
    company: 'Gestão',
  },
  tiles: {
    Orders: {
      title: 'Ordens de serviço',
      description: 'Abertas e concluídas',
    },
    CustomerRequests: {
      title: 'Chamados',
      description: 'Triagem de clientes',
    },
    StockItems: {
      title: 'Almoxarifado',
      description: 'Materiais e pedidos',
    },
    WeekSheet: {
      title: 'Folha da semana',
      description: 'Horas por pessoa e dia',
    },
    Payouts: {
      title: 'Meus repasses',
      description: 'Pagamentos e extratos',
    },
    Announcements: {
      title: 'Comunicados',
      description: 'Avisos da empresa',
    },
    People: {
      title: 'Pessoas',
      description: 'Equipe e perfis',
    },
    Contracts: {
      title: 'Contratos',
      description: 'Orçado e consumido',
    },
    Locations: {
      title: 'Locais',
      description: 'Endereços e mapa',
    },
    Imports: {
      title: 'Importar planilha',
      description: 'Horas em lote',
    },
    Reports: {
      title: 'Relatórios',
      description: 'Totais e exportação',
    },
    AuditLog: {
      title: 'Auditoria',
      description: 'Quem mudou o quê',
    },
    CompanySettings: {
      title: 'Empresa',
      description: 'Marca, domínio e fuso',
    },
    DeletionRequests: {
      title: 'Exclusão de dados',
      description: 'Pedidos pela LGPD',
    },
  },
};
