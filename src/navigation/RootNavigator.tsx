import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import type { ComponentType, ReactElement } from 'react';

import { useFeedback } from '../components/feedback/FeedbackContext';
import { useAppLinks } from '../hooks/session/useAppLinks';
import { useEndedSession } from '../hooks/session/useEndedSession';
import { AccessRevokedScreen } from '../screens/session/AccessRevokedScreen';
import { SignInScreen } from '../screens/session/SignInScreen';
import { TenantEntryScreen } from '../screens/session/TenantEntryScreen';
import { useAppSelector } from '../state/store';
import { useTheme } from '../theme/ThemeProvider';
import { MeProvider } from './MeProvider';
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
  const isSignedIn = useAppSelector((state) => state.session.me !== null);
  const { dismissDialog } = useFeedback();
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
  // The navigator mounts again when the session changes.
  function handleReady(): void {
    dismissDialog();
    startHandlingLinks();
  }

  return (
    <MeProvider>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <NavigationContainer
        ref={navigationRef}
        theme={navigationTheme}
        onReady={handleReady}
        // A dialog is outside the stack, and would cover the screen that a notification or a link opens.
        onStateChange={dismissDialog}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {renderScreens(isSignedIn ? { Tabs: RoleTabs, ...MEMBER_SCREENS } : signedOutScreen)}
          {renderScreens(PUBLIC_SCREENS)}
        </Stack.Navigator>
        {isSignedIn && <SessionTasks />}
      </NavigationContainer>
    </MeProvider>
  );
}
