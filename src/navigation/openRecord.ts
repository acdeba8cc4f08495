import { StackActions } from '@react-navigation/native';

import type { Entity, Role, Schemas } from '../api/types';
import type { PushMessage } from '../services/notifications';
import { navigationRef } from './navigationRef';
import type { RootStackParamList, TabParamList } from './types';

/** A null `id` refers to the list of `entity`. */
type RecordReference = { entity: Entity; id: string | null };

type Opener = (id: string | null, role: Role) => void;

const { navigate } = navigationRef;

function openTab<Name extends keyof TabParamList>(screen: Name, params?: TabParamList[Name]): void {
  navigationRef.dispatch(StackActions.popTo('Tabs', { screen, params }));
}

/** `navigate` would reuse a screen that shows another record, along with its drafts. */
function openDetail(name: Extract<keyof RootStackParamList, `${string}Detail`>, id: string): void {
  const route = navigationRef.getCurrentRoute();
  const isOpen = route?.name === name && (route.params as { id: string }).id === id;
  if (!isOpen) navigationRef.dispatch(StackActions.push(name, { id }));
}

function openOrders(role: Role): void {
  if (role === 'admin') navigate('Orders');
  else openTab('OrdersTab');
}

function openPayouts(role: Role): void {
  if (role === 'admin') openTab('FinanceTab', { section: 'payouts' });
  else navigate('Payouts');
}

function openMember(id: string | null, role: Role): void {
  if (role === 'provider') navigate('Profile');
  else if (id) openDetail('PersonDetail', id);
  else navigate('People');
}

// A record without a screen of its own opens the list that holds it.
const OPENERS: Record<Entity, Opener> = {
  announcement: (id) => (id ? openDetail('AnnouncementDetail', id) : navigate('Announcements')),
  contract: (id) => (id ? openDetail('ContractDetail', id) : navigate('Contracts')),
  customer_request: (id) =>
    id ? openDetail('CustomerRequestDetail', id) : navigate('CustomerRequests'),
  deletion_request: (_id, role) => navigate(role === 'admin' ? 'DeletionRequests' : 'PersonalData'),
  finance_settings: () => navigate('FinanceSettings'),
  invoice: (id) =>
    id ? openDetail('InvoiceDetail', id) : openTab('FinanceTab', { section: 'invoices' }),
  location: (id) => (id ? openDetail('LocationDetail', id) : navigate('Locations')),
  member: openMember,
  member_rate: (_id, role) => openMember(null, role),
  notification: () => navigate('Notifications'),
  order_comment: (_id, role) => openOrders(role),
  payout: (id, role) => (id ? openDetail('PayoutDetail', id) : openPayouts(role)),
  pix_key: () => navigate('PixKey'),
  service_order: (id, role) => (id ? openDetail('OrderDetail', id) : openOrders(role)),
  shift: (id) => (id ? openDetail('ShiftDetail', id) : openTab('CalendarTab')),
  stock_item: (id) => (id ? openDetail('StockItemDetail', id) : navigate('StockItems')),
  stock_movement: () => navigate('StockItems'),
  stock_request: () => navigate('StockRequests'),
  tenant: () => navigate('CompanySettings'),
  time_entry: (id) => (id ? openDetail('TimeEntryDetail', id) : navigate('TimeEntries')),
  time_entry_import: (id) => (id ? openDetail('ImportDetail', id) : navigate('Imports')),
  transaction: (id) =>
    id ? openDetail('TransactionDetail', id) : openTab('FinanceTab', { section: 'ledger' }),
};

/** Opens the screen that shows a record, or its list, to a member with `role`. */
export function openRecord({ entity, id }: RecordReference, role: Role): void {
  OPENERS[entity](id, role);
}

/** Opens an assistant's reference. A list opens with those of `filters` that its screen has. */
export function openAssistantReference(
  { type, id, filters }: Pick<Schemas['AssistantReference'], 'type' | 'id' | 'filters'>,
  role: Role,
): void {
  const params = Object.fromEntries(Object.entries(filters ?? {}).filter(([, value]) => value));
  if (filters && type === 'time_entry') navigate('TimeEntries', params);
  else if (filters && type === 'transaction') navigate('Transactions', params);
  else if (filters?.date_from && type === 'shift')
    openTab('CalendarTab', { date: filters.date_from });
  else openRecord({ entity: type, id }, role);
}

/** Opens a notification's record. Hours to approve open the pending entries, not all of them. */
export function openNotificationTarget(
  { kind, ref_type, ref_id }: Pick<PushMessage, 'kind' | 'ref_type' | 'ref_id'>,
  role: Role,
): void {
  if (kind === 'approval_pending' && ref_type === 'time_entry')
    navigate('TimeEntries', { status: 'pending' });
  else openRecord({ entity: ref_type, id: ref_id }, role);
}
