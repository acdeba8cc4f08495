import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Clock from 'lucide-react-native/icons/clock';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Role } from '../api/types';
import { Icon } from '../components/ui/Icon';
import { useMe } from '../hooks/session/useMe';
import { useMeRefresh } from '../hooks/session/useMeRefresh';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MoreScreen } from '../screens/home/MoreScreen';
import { useTheme } from '../theme/ThemeProvider';
import { TYPOGRAPHY } from '../theme/tokens';
import type { Domain } from './domain';
import { DOMAINS } from './domains';
import type { TabParamList } from './types';

type TabName = keyof TabParamList;

const Tabs = createBottomTabNavigator<TabParamList>();
const TAB_BAR_HEIGHT = 58;

const TAB_SCREENS: NonNullable<Domain['tabs']> = Object.assign(
  { HomeTab: HomeScreen, MoreTab: MoreScreen },
  ...DOMAINS.map((domain) => domain.tabs),
);
const SESSION_HOOKS = DOMAINS.flatMap((domain) => domain.sessionHooks ?? []);

const TAB_ICONS: Record<TabName, LucideIcon> = {
  HomeTab: House,
  HoursTab: Clock,
  CalendarTab: CalendarDays,
  FinanceTab: Wallet,
  OrdersTab: ClipboardList,
  MoreTab: LayoutGrid,
};

const TABS_BY_ROLE: Record<Role, TabName[]> = {
  admin: ['HomeTab', 'HoursTab', 'CalendarTab', 'FinanceTab', 'MoreTab'],
  staff: ['HomeTab', 'OrdersTab', 'CalendarTab', 'HoursTab', 'MoreTab'],
  provider: ['HomeTab', 'HoursTab', 'CalendarTab', 'OrdersTab', 'MoreTab'],
};

export function RoleTabs() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { role } = useMe();
  useMeRefresh();
  SESSION_HOOKS.forEach((runHook) => runHook());
  return (
    <Tabs.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`home.tabs.${route.name}`),
        tabBarIcon: ({ focused }) => (
          <Icon
            icon={TAB_ICONS[route.name]}
            size={22}
            color={focused ? 'brandText' : 'textSecondary'}
          />
        ),
        tabBarActiveTintColor: colors.brandText,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: {
          ...TYPOGRAPHY.caption,
          fontFamily: TYPOGRAPHY.chip.fontFamily,
          fontWeight: 'normal',
          marginHorizontal: -5,
        },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2 },
      })}
    >
      {TABS_BY_ROLE[role].map((name) => {
        const TabScreen = TAB_SCREENS[name];
        return TabScreen && <Tabs.Screen key={name} name={name} component={TabScreen} />;
      })}
    </Tabs.Navigator>
  );
}
