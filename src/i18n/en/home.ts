export const home = {
  tabs: {
    HomeTab: 'Home',
    HoursTab: 'Hours',
    CalendarTab: 'Calendar',
    FinanceTab: 'Finance',
    OrdersTab: 'Orders',
    MoreTab: 'More',
  },
  greeting: {
    morning: 'Morning, {{name}}',
    afternoon: 'Afternoon, {{name}}',
    evening: 'Evening, {{name}}',
  },
  assistant: 'Assistant',
  groups: {
    work: 'Daily work',
    records: 'Records',
    company: 'Management',
  },
  tiles: {
    Orders: {
      title: 'Service orders',
      description: 'Open and completed',
    },
    CustomerRequests: {
      title: 'Requests',
      description: 'Customer triage',
    },
    StockItems: {
      title: 'Warehouse',
      description: 'Materials and requests',
    },
    WeekSheet: {
      title: 'Week sheet',
      description: 'Team hours by day',
    },
    Payouts: {
      title: 'My payouts',
      description: 'Payment statements',
    },
    Announcements: {
      title: 'Announcements',
      description: 'Company notices',
    },
    People: {
      title: 'People',
      description: 'Members and roles',
    },
    Contracts: {
      title: 'Contracts',
      description: 'Budget and progress',
    },
    Locations: {
      title: 'Locations',
      description: 'Addresses and map',
    },
    Imports: {
      title: 'Import spreadsheet',
      description: 'Hours in bulk',
    },
    Reports: {
      title: 'Reports',
      description: 'Totals and exports',
    },
    AuditLog: {
      title: 'Audit log',
      description: 'Who changed what',
    },
    CompanySettings: {
      title: 'Company',
      description: 'Brand and domain',
    },
    DeletionRequests: {
      title: 'Data deletion',
      description: 'LGPD requests',
    },
  },
};
