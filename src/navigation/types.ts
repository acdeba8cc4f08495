import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Schemas, Tenant } from '../api/types';
import type { Period } from '../utils/dates';
import type { OrderFilter } from '../utils/orders';
import type { ReportType } from '../utils/reports';

export type TimeEntryFilters = {
  member_id?: string;
  contract_id?: string;
  order_id?: string;
  invoice_id?: string;
  status?: Schemas['EntryStatus'];
  date_from?: string;
  date_to?: string;
};

/** With `client_id`, the timer of that id is cleared once the entry is saved. */
export type TimeEntryPrefill = Partial<Schemas['TimeEntryCreateRequest']> & {
  /** Labels for a contract or an order that has closed, and so is not among the options. */
  contract_name?: string | null;
  order_number?: number | null;
};

export type ShiftPrefill = {
  order_id?: string;
  member_id?: string;
  location_id?: string;
  date?: string;
  start?: string;
};

export type TransactionFilters = {
  date_from?: string;
  date_to?: string;
  type?: 'in' | 'out';
  paid?: boolean;
  category?: string;
  contract_id?: string;
};

export type TabParamList = {
  HomeTab: undefined;
  HoursTab: TimeEntryFilters | undefined;
  CalendarTab: { date: string } | undefined;
  FinanceTab: { section: 'ledger' | 'invoices' | 'payouts' } | undefined;
  OrdersTab: undefined;
  MoreTab: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  TenantEntry: undefined;
  SignIn: undefined;
  AccessRevoked: undefined;
  NoAccess: { tenant: Tenant; email: string };
  /** With `tenant`, the new password signs in to it. */
  PasswordReset: { email: string; tenant?: Tenant };
  AcceptInvitation: { code: string } | undefined;
  /** `company` is a code or a domain. */
  OpenCompany: { company: string };
  UnsentItems: { memberId: string };
  Profile: undefined;
  NameEditor: undefined;
  PasswordEditor: undefined;
  Companies: undefined;
  Devices: undefined;
  Help: undefined;
  About: undefined;

  People: undefined;
  PersonDetail: { id: string };
  PersonEditor: { id: string } | undefined;
  RateEditor: { id: string };
  PersonDeactivation: { id: string };
  CompanySettings: undefined;
  Contracts: undefined;
  ContractDetail: { id: string };
  ContractEditor: { id: string } | undefined;

  Notifications: undefined;
  NotificationSettings: undefined;
  Announcements: undefined;
  AnnouncementDetail: { id: string };
  AnnouncementEditor: { id: string } | undefined;
  AuditLog: undefined;
  AuditLogDetail: { id: string };
  Privacy: undefined;
  PersonalData: undefined;
  DeletionRequests: undefined;

  TimeEntries: TimeEntryFilters | undefined;
  TimeEntryDetail: { id: string };
  TimeEntryEditor: { id?: string; prefill?: TimeEntryPrefill } | undefined;
  WeekSheet: undefined;

  Orders: { filter: OrderFilter } | undefined;
  OrderDetail: { id: string };
  /** Edits the order `id`, or converts the customer request `request_id`. */
  OrderEditor: { id?: string; request_id?: string } | undefined;
  CustomerRequests: undefined;
  CustomerRequestDetail: { id: string };
  CustomerRequestEditor: { id: string } | undefined;
  StockItems: { low: boolean } | undefined;
  StockItemDetail: { id: string; period?: Period };
  StockItemEditor: { id: string } | undefined;
  StockMovementEditor: { item_id?: string; order_id?: string; type: Schemas['MovementType'] };
  StockRequests: undefined;
  StockRequestEditor: { item_id?: string; order_id?: string } | undefined;

  ShiftDetail: { id: string };
  ShiftEditor: ({ id?: string } & ShiftPrefill) | undefined;
  Locations: undefined;
  LocationDetail: { id: string };
  LocationEditor: { id: string } | undefined;

  Transactions: TransactionFilters | undefined;
  TransactionDetail: { id: string };
  TransactionEditor: { id: string } | undefined;
  FinanceSettings: undefined;
  Invoices: { contract_id: string };
  InvoiceDetail: { id: string };
  InvoiceEditor: { id?: string; contract_id?: string } | undefined;
  InvoicePayment: { id: string };

  Payouts: undefined;
  PayoutDetail: { id: string };
  /** `id` edits the adjustments of a stored payout. Without params, it pays everyone. */
  PayoutEditor: { member_id: string } | { id: string } | undefined;
  PixKey: undefined;
  Settlement: undefined;
  /** With `member_id`, an admin deletes the data of a person who has no account. */
  DeletionRequestEditor: { member_id: string } | undefined;

  Imports: undefined;
  ImportDetail: { id: string };

  Reports: undefined;
  Report: { type: ReportType };
  Assistant: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Types useNavigation().
    interface RootParamList extends RootStackParamList {}
  }
}
