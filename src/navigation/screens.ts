import type { ComponentType } from 'react';

import { AnnouncementDetailScreen } from '../screens/announcements/AnnouncementDetailScreen';
import { AnnouncementEditorScreen } from '../screens/announcements/AnnouncementEditorScreen';
import { AnnouncementsScreen } from '../screens/announcements/AnnouncementsScreen';
import { AssistantScreen } from '../screens/assistant/AssistantScreen';
import { AuditLogDetailScreen } from '../screens/audit/AuditLogDetailScreen';
import { AuditLogScreen } from '../screens/audit/AuditLogScreen';
import { CompanySettingsScreen } from '../screens/company/CompanySettingsScreen';
import { ContractDetailScreen } from '../screens/contracts/ContractDetailScreen';
import { ContractEditorScreen } from '../screens/contracts/ContractEditorScreen';
import { ContractsScreen } from '../screens/contracts/ContractsScreen';
import { FinanceSettingsScreen } from '../screens/finance/FinanceSettingsScreen';
import { TransactionDetailScreen } from '../screens/finance/TransactionDetailScreen';
import { TransactionEditorScreen } from '../screens/finance/TransactionEditorScreen';
import { TransactionsScreen } from '../screens/finance/TransactionsScreen';
import { ImportDetailScreen } from '../screens/imports/ImportDetailScreen';
import { ImportsScreen } from '../screens/imports/ImportsScreen';
import { InvoiceDetailScreen } from '../screens/invoices/InvoiceDetailScreen';
import { InvoiceEditorScreen } from '../screens/invoices/InvoiceEditorScreen';
import { InvoicePaymentScreen } from '../screens/invoices/InvoicePaymentScreen';
import { InvoicesScreen } from '../screens/invoices/InvoicesScreen';
import { LocationDetailScreen } from '../screens/locations/LocationDetailScreen';
import { LocationEditorScreen } from '../screens/locations/LocationEditorScreen';
import { LocationsScreen } from '../screens/locations/LocationsScreen';
import { NotificationSettingsScreen } from '../screens/notifications/NotificationSettingsScreen';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import { OrderDetailScreen } from '../screens/orders/OrderDetailScreen';
import { OrderEditorScreen } from '../screens/orders/OrderEditorScreen';
import { OrdersScreen } from '../screens/orders/OrdersScreen';
import { PayoutDetailScreen } from '../screens/payouts/PayoutDetailScreen';
import { PayoutEditorScreen } from '../screens/payouts/PayoutEditorScreen';
import { PayoutsScreen } from '../screens/payouts/PayoutsScreen';
import { PixKeyScreen } from '../screens/payouts/PixKeyScreen';
import { SettlementScreen } from '../screens/payouts/SettlementScreen';
import { PeopleScreen } from '../screens/people/PeopleScreen';
import { PersonDeactivationScreen } from '../screens/people/PersonDeactivationScreen';
import { PersonDetailScreen } from '../screens/people/PersonDetailScreen';
import { PersonEditorScreen } from '../screens/people/PersonEditorScreen';
import { RateEditorScreen } from '../screens/people/RateEditorScreen';
import { DeletionRequestEditorScreen } from '../screens/privacy/DeletionRequestEditorScreen';
import { DeletionRequestsScreen } from '../screens/privacy/DeletionRequestsScreen';
import { PersonalDataScreen } from '../screens/privacy/PersonalDataScreen';
import { PrivacyScreen } from '../screens/privacy/PrivacyScreen';
import { AboutScreen } from '../screens/profile/AboutScreen';
import { CompaniesScreen } from '../screens/profile/CompaniesScreen';
import { DevicesScreen } from '../screens/profile/DevicesScreen';
import { HelpScreen } from '../screens/profile/HelpScreen';
import { NameEditorScreen } from '../screens/profile/NameEditorScreen';
import { PasswordEditorScreen } from '../screens/profile/PasswordEditorScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { ReportScreen } from '../screens/reports/ReportScreen';
import { ReportsScreen } from '../screens/reports/ReportsScreen';
import { CustomerRequestDetailScreen } from '../screens/requests/CustomerRequestDetailScreen';
import { CustomerRequestEditorScreen } from '../screens/requests/CustomerRequestEditorScreen';
import { CustomerRequestsScreen } from '../screens/requests/CustomerRequestsScreen';
import { ShiftDetailScreen } from '../screens/scheduling/ShiftDetailScreen';
import { ShiftEditorScreen } from '../screens/scheduling/ShiftEditorScreen';
import { AcceptInvitationScreen } from '../screens/session/AcceptInvitationScreen';
import { NoAccessScreen } from '../screens/session/NoAccessScreen';
import { OpenCompanyScreen } from '../screens/session/OpenCompanyScreen';
import { PasswordResetScreen } from '../screens/session/PasswordResetScreen';
import { UnsentItemsScreen } from '../screens/session/UnsentItemsScreen';
import { TimeEntriesScreen } from '../screens/timesheets/TimeEntriesScreen';
import { TimeEntryDetailScreen } from '../screens/timesheets/TimeEntryDetailScreen';
import { TimeEntryEditorScreen } from '../screens/timesheets/TimeEntryEditorScreen';
import { WeekSheetScreen } from '../screens/timesheets/WeekSheetScreen';
import { StockItemDetailScreen } from '../screens/warehouse/StockItemDetailScreen';
import { StockItemEditorScreen } from '../screens/warehouse/StockItemEditorScreen';
import { StockItemsScreen } from '../screens/warehouse/StockItemsScreen';
import { StockMovementEditorScreen } from '../screens/warehouse/StockMovementEditorScreen';
import { StockRequestEditorScreen } from '../screens/warehouse/StockRequestEditorScreen';
import { StockRequestsScreen } from '../screens/warehouse/StockRequestsScreen';
import type { RootStackParamList, ScreenProps } from './types';

export type ScreenMap = { [Name in keyof RootStackParamList]?: ComponentType<ScreenProps<Name>> };

/** Screens behind sign-in. */
export const MEMBER_SCREENS: ScreenMap = {
  About: AboutScreen,
  AnnouncementDetail: AnnouncementDetailScreen,
  AnnouncementEditor: AnnouncementEditorScreen,
  Announcements: AnnouncementsScreen,
  Assistant: AssistantScreen,
  AuditLog: AuditLogScreen,
  AuditLogDetail: AuditLogDetailScreen,
  Companies: CompaniesScreen,
  CompanySettings: CompanySettingsScreen,
  ContractDetail: ContractDetailScreen,
  ContractEditor: ContractEditorScreen,
  Contracts: ContractsScreen,
  CustomerRequestDetail: CustomerRequestDetailScreen,
  CustomerRequestEditor: CustomerRequestEditorScreen,
  CustomerRequests: CustomerRequestsScreen,
  DeletionRequestEditor: DeletionRequestEditorScreen,
  DeletionRequests: DeletionRequestsScreen,
  Devices: DevicesScreen,
  FinanceSettings: FinanceSettingsScreen,
  Help: HelpScreen,
  ImportDetail: ImportDetailScreen,
  Imports: ImportsScreen,
  InvoiceDetail: InvoiceDetailScreen,
  InvoiceEditor: InvoiceEditorScreen,
  InvoicePayment: InvoicePaymentScreen,
  Invoices: InvoicesScreen,
  LocationDetail: LocationDetailScreen,
  LocationEditor: LocationEditorScreen,
  Locations: LocationsScreen,
  NameEditor: NameEditorScreen,
  NotificationSettings: NotificationSettingsScreen,
  Notifications: NotificationsScreen,
  OrderDetail: OrderDetailScreen,
  OrderEditor: OrderEditorScreen,
  Orders: OrdersScreen,
  PasswordEditor: PasswordEditorScreen,
  PayoutDetail: PayoutDetailScreen,
  PayoutEditor: PayoutEditorScreen,
  Payouts: PayoutsScreen,
  People: PeopleScreen,
  PersonDeactivation: PersonDeactivationScreen,
  PersonDetail: PersonDetailScreen,
  PersonEditor: PersonEditorScreen,
  PersonalData: PersonalDataScreen,
  PixKey: PixKeyScreen,
  Profile: ProfileScreen,
  RateEditor: RateEditorScreen,
  Report: ReportScreen,
  Reports: ReportsScreen,
  Settlement: SettlementScreen,
  ShiftDetail: ShiftDetailScreen,
  ShiftEditor: ShiftEditorScreen,
  StockItemDetail: StockItemDetailScreen,
  StockItemEditor: StockItemEditorScreen,
  StockItems: StockItemsScreen,
  StockMovementEditor: StockMovementEditorScreen,
  StockRequestEditor: StockRequestEditorScreen,
  StockRequests: StockRequestsScreen,
  TimeEntries: TimeEntriesScreen,
  TimeEntryDetail: TimeEntryDetailScreen,
  TimeEntryEditor: TimeEntryEditorScreen,
  TransactionDetail: TransactionDetailScreen,
  TransactionEditor: TransactionEditorScreen,
  Transactions: TransactionsScreen,
  WeekSheet: WeekSheetScreen,
};

/** Screens that open with or without a session. */
export const PUBLIC_SCREENS: ScreenMap = {
  AcceptInvitation: AcceptInvitationScreen,
  NoAccess: NoAccessScreen,
  OpenCompany: OpenCompanyScreen,
  PasswordReset: PasswordResetScreen,
  Privacy: PrivacyScreen,
  UnsentItems: UnsentItemsScreen,
};
