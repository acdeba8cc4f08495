import type { LucideIcon } from 'lucide-react-native';
import Building from 'lucide-react-native/icons/building';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Headset from 'lucide-react-native/icons/headset';
import MapPin from 'lucide-react-native/icons/map-pin';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Package from 'lucide-react-native/icons/package';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Table from 'lucide-react-native/icons/table';
import Users from 'lucide-react-native/icons/users';

import type { Role } from '../../api/types';
import type { home } from '../../i18n/pt-BR';

export type MoreTile = { route: keyof typeof home.tiles; icon: LucideIcon; roles: Role[] };

const ADMIN_ONLY: Role[] = ['admin'];
const MANAGERS: Role[] = ['admin', 'staff'];
const ALL_ROLES: Role[] = ['admin', 'staff', 'provider'];

export const TILE_GROUPS: { name: keyof typeof home.groups; tiles: MoreTile[] }[] = [
  {
    name: 'work',
    tiles: [
      { route: 'Orders', icon: ClipboardList, roles: ADMIN_ONLY },
      { route: 'CustomerRequests', icon: Headset, roles: MANAGERS },
      { route: 'StockItems', icon: Package, roles: ALL_ROLES },
      { route: 'WeekSheet', icon: Table, roles: MANAGERS },
      { route: 'Payouts', icon: HandCoins, roles: ['staff', 'provider'] },
      { route: 'Announcements', icon: Megaphone, roles: ALL_ROLES },
      { route: 'Reports', icon: ChartColumn, roles: ALL_ROLES },
    ],
  },
  {
    name: 'records',
    tiles: [
      { route: 'People', icon: Users, roles: MANAGERS },
      { route: 'Contracts', icon: FileText, roles: MANAGERS },
      { route: 'Locations', icon: MapPin, roles: MANAGERS },
      { route: 'Imports', icon: FileSpreadsheet, roles: ADMIN_ONLY },
    ],
  },
  {
    name: 'company',
    tiles: [
      { route: 'CompanySettings', icon: Building, roles: ADMIN_ONLY },
      { route: 'AuditLog', icon: ScrollText, roles: ADMIN_ONLY },
      { route: 'DeletionRequests', icon: ShieldCheck, roles: ADMIN_ONLY },
    ],
  },
];
