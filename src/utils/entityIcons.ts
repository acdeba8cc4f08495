import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Bell from 'lucide-react-native/icons/bell';
import Building from 'lucide-react-native/icons/building';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Clock from 'lucide-react-native/icons/clock';
import Coins from 'lucide-react-native/icons/coins';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Headset from 'lucide-react-native/icons/headset';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapPin from 'lucide-react-native/icons/map-pin';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Package from 'lucide-react-native/icons/package';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import Receipt from 'lucide-react-native/icons/receipt';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import User from 'lucide-react-native/icons/user';
import Wallet from 'lucide-react-native/icons/wallet';

import type { Entity } from '../api/types';

export const ENTITY_ICONS: Record<Entity, LucideIcon> = {
  announcement: Megaphone,
  contract: FileText,
  customer_request: Headset,
  deletion_request: ShieldCheck,
  finance_settings: Wallet,
  invoice: Receipt,
  location: MapPin,
  member: User,
  member_rate: Coins,
  notification: Bell,
  order_comment: MessageSquare,
  payout: HandCoins,
  pix_key: KeyRound,
  service_order: ClipboardList,
  shift: CalendarDays,
  stock_item: Package,
  stock_movement: ArrowLeftRight,
  stock_request: PackagePlus,
  tenant: Building,
  time_entry: Clock,
  time_entry_import: FileSpreadsheet,
  transaction: Wallet,
};
