import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { renderKit } from './kit';

type Routes = { First: undefined; Second: undefined };

const Stack = createNativeStackNavigator<Routes>();

/** Renders a stack of two screens, with the first one open. */
export function renderStack(
  firstScreen: ReactNode,
  secondScreen: ReactNode = null,
): { pushScreen: () => void } {
  const navigationRef = createNavigationContainerRef<Routes>();
  renderKit(
    <NavigationContainer ref={navigationRef}>
      <Stack.Navigator>
        <Stack.Screen name="First">{() => firstScreen}</Stack.Screen>
        <Stack.Screen name="Second">{() => secondScreen}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
  return { pushScreen: () => act(() => navigationRef.navigate('Second')) };
}
