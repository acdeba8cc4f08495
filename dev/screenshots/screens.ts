import type { Role } from '../../src/api/types';
import type { RootStackParamList, TabParamList } from '../../src/navigation/types';

export type ScreenSpec = {
  route: keyof RootStackParamList | keyof TabParamList;
  params?: object;
  /** A list route whose first row supplies the `id` param. */
  listPath?: string;
};

function listRoutes(...routes: ScreenSpec['route'][]): ScreenSpec[] {
  return routes.map((route) => ({ route }));
}

function listRecordRoutes(listPath: string, ...routes: ScreenSpec['route'][]): ScreenSpec[] {
  return routes.map((route) => ({ route, listPath }));
}

const REPORT_TYPES = [
  'hours-by-person',
  'contract-progress',
  'cash-flow',
  'stock-movements',
  'time-entries',
];

/** Each screen appears under the role that uses it most, and again where it differs by role. */
export const SCREENS: Record<Role, ScreenSpec[]> = {
  admin: [
    ...listRoutes('HomeTab', 'HoursTab', 'CalendarTab'),
    ...['ledger', 'invoices', 'payouts'].map((section) => ({
      route: 'FinanceTab' as const,
      params: { section },
    })),
    ...listRoutes(
      'MoreTab',
      'WeekSheet',
      'Notifications',
      'Assistant',
      'Contracts',
      'ContractEditor',
    ),
    ...listRecordRoutes('/contracts?search=AUR', 'ContractDetail'),
    ...listRecordRoutes('/time-entries?status=pending', 'TimeEntryDetail'),
    ...listRoutes('People', 'PersonEditor', 'CompanySettings', 'AuditLog', 'DeletionRequests'),
    ...listRecordRoutes(
      '/members?role=provider',
      'PersonDetail',
      'RateEditor',
      'PersonDeactivation',
    ),
    ...listRecordRoutes('/audit-logs', 'AuditLogDetail'),
    ...listRoutes('Announcements', 'AnnouncementEditor', 'StockItemEditor'),
    ...listRecordRoutes('/announcements', 'AnnouncementDetail'),
    ...listRoutes('Transactions', 'TransactionEditor', 'FinanceSettings', 'InvoiceEditor'),
    ...listRecordRoutes('/transactions', 'TransactionDetail'),
    ...listRecordRoutes('/invoices?status=overdue', 'InvoiceDetail', 'InvoicePayment'),
    ...listRoutes('PayoutEditor', 'Settlement', 'Imports', 'Reports'),
    ...listRecordRoutes('/payouts', 'PayoutDetail'),
    ...REPORT_TYPES.map((type) => ({ route: 'Report' as const, params: { type } })),
  ],
  staff: [
    ...listRoutes(
      'HomeTab',
      'OrdersTab',
      'OrderEditor',
      'ShiftEditor',
      'CustomerRequests',
      'CustomerRequestEditor',
    ),
    ...listRecordRoutes('/service-orders?status=in_progress', 'OrderDetail'),
    ...listRecordRoutes('/customer-requests', 'CustomerRequestDetail'),
    ...listRecordRoutes('/shifts', 'ShiftDetail'),
    ...listRoutes('Locations', 'LocationEditor', 'StockItems', 'StockRequests'),
    ...listRecordRoutes('/locations', 'LocationDetail'),
    ...listRecordRoutes('/stock-items', 'StockItemDetail'),
    { route: 'StockMovementEditor', params: { type: 'out' } },
  ],
  provider: [
    ...listRoutes('HomeTab', 'HoursTab', 'CalendarTab', 'OrdersTab', 'MoreTab', 'TimeEntryEditor'),
    ...listRecordRoutes('/service-orders?status=in_progress', 'OrderDetail'),
    ...listRoutes(
      'StockRequestEditor',
      'Payouts',
      'PixKey',
      'Profile',
      'NameEditor',
      'PasswordEditor',
    ),
    ...listRoutes(
      'Companies',
      'Devices',
      'NotificationSettings',
      'PersonalData',
      'DeletionRequestEditor',
      'Privacy',
      'Help',
      'About',
    ),
    ...listRoutes('AcceptInvitation'),
    { route: 'PasswordReset', params: { email: 'diego@example.com' } },
  ],
};
