import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import type { ComponentType, ReactElement } from 'react';

import { useAppLinks } from '../hooks/session/useAppLinks';
import { useEndedSession } from '../hooks/session/useEndedSession';
import { MeContext } from '../hooks/session/useMe';
import { AccessRevokedScreen } from '../screens/session/AccessRevokedScreen';
import { SignInScreen } from '../screens/session/SignInScreen';
import { TenantEntryScreen } from '../screens/session/TenantEntryScreen';
import { useAppSelector } from '../state/store';
import { useTheme } from '../theme/ThemeProvider';
import { navigationRef } from './navigationRef';
import { RoleTabs } from './RoleTabs';
import { MEMBER_SCREENS, PUBLIC_SCREENS, type ScreenMap } from './screens';
import { SessionTasks } from './SessionTasks';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

function renderScreens(screens: ScreenMap): ReactElement[] {
  return Object.entries(screens).map(([name, component]) => (
    <Stack.Screen
      key={name}
      name={name as keyof RootStackParamList}
      component={component as ComponentType}
    />
  ));
}

function useSignedOutScreen(): ScreenMap {
  const hasTenant = useAppSelector((state) => state.tenant !== null);
  const hasLostAccess = useEndedSession()?.reason === 'no_membership';
  if (hasLostAccess) return { AccessRevoked: AccessRevokedScreen };
  return hasTenant ? { SignIn: SignInScreen } : { TenantEntry: TenantEntryScreen };
}

export function RootNavigator() {
  const { colors, scheme } = useTheme();
  const me = useAppSelector((state) => state.session.me);
  const signedOutScreen = useSignedOutScreen();
  const startHandlingLinks = useAppLinks();
  const navigationTheme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {
      primary: colors.brandText,
      background: colors.background,
      card: colors.surface,
      text: colors.textPrimary,
      border: colors.border,
      notification: colors.badge,
    },
  };
  return (
    // The key drops every screen of the previous member or role at once.
    <MeContext key={`${me?.member_id}:${me?.role}`} value={me}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <NavigationContainer ref={navigationRef} theme={navigationTheme} onReady={startHandlingLinks}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {renderScreens(me ? { Tabs: RoleTabs, ...MEMBER_SCREENS } : signedOutScreen)}
          {renderScreens(PUBLIC_SCREENS)}
        </Stack.Navigator>
        {me && <SessionTasks />}
      </NavigationContainer>
    </MeContext>
  );
}
