import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AccountRoutes } from './params/accounts';
import type { CompanyRoutes } from './params/company';
import type { FinanceRoutes } from './params/finance';
import type { ImportRoutes } from './params/imports';
import type { LiveRoutes } from './params/live';
import type { OperationRoutes } from './params/operations';
import type { PayoutRoutes } from './params/payouts';
import type { ReportRoutes } from './params/reports';
import type { SchedulingRoutes } from './params/scheduling';
import type { TimeEntryFilters, TimesheetRoutes } from './params/timesheets';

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
} & AccountRoutes &
  CompanyRoutes &
  FinanceRoutes &
  ImportRoutes &
  LiveRoutes &
  OperationRoutes &
  PayoutRoutes &
  ReportRoutes &
  SchedulingRoutes &
  TimesheetRoutes;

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
