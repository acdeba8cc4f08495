import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Clock from 'lucide-react-native/icons/clock';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Role } from '../api/types';
import { Icon } from '../components/ui/Icon';
import { useMe } from '../hooks/session/useMe';
import { FinanceScreen } from '../screens/finance/FinanceScreen';
import { CalendarScreen } from '../screens/scheduling/CalendarScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MoreScreen } from '../screens/home/MoreScreen';
import { OrdersTabScreen } from '../screens/orders/OrdersScreen';
import { TimeEntriesScreen } from '../screens/timesheets/TimeEntriesScreen';
import { useTheme } from '../theme/ThemeProvider';
import { TYPOGRAPHY } from '../theme/tokens';
import type { TabParamList } from './types';

type TabName = keyof TabParamList;

const Tabs = createBottomTabNavigator<TabParamList>();
const TAB_BAR_HEIGHT = 58;

const TABS: Record<TabName, { icon: LucideIcon; screen: ComponentType }> = {
  HomeTab: { icon: House, screen: HomeScreen },
  HoursTab: { icon: Clock, screen: TimeEntriesScreen },
  CalendarTab: { icon: CalendarDays, screen: CalendarScreen },
  FinanceTab: { icon: Wallet, screen: FinanceScreen },
  OrdersTab: { icon: ClipboardList, screen: OrdersTabScreen },
  MoreTab: { icon: LayoutGrid, screen: MoreScreen },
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
  return (
    <Tabs.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`home.tabs.${route.name}`),
        tabBarIcon: ({ focused }) => (
          <Icon
            icon={TABS[route.name].icon}
            size={22}
            color={focused ? 'brandText' : 'textSecondary'}
          />
        ),
        tabBarActiveTintColor: colors.brandText,
        tabBarInactiveTintColor: colors.textSecondary,
        // Five scaled labels do not fit. This is already the default on iOS.
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: {
          ...TYPOGRAPHY.caption,
          fontFamily: TYPOGRAPHY.chip.fontFamily,
          fontWeight: 'normal',
          // The longest label needs the item's padding too at a width of 320.
          marginHorizontal: -5,
          maxWidth: '120%',
        },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2 },
      })}
    >
      {TABS_BY_ROLE[role].map((name) => (
        <Tabs.Screen key={name} name={name} component={TABS[name].screen} />
      ))}
    </Tabs.Navigator>
  );
}
