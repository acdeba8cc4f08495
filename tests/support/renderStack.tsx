import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { renderKit } from './kit';

type Routes = { First: undefined; Second: undefined };

const Stack = createNativeStackNavigator<Routes>();

/** Renders `content` as the first screen of a stack. */
export function renderStack(content: ReactNode): { pushScreen: () => void } {
  const navigationRef = createNavigationContainerRef<Routes>();
  renderKit(
    <NavigationContainer ref={navigationRef}>
      <Stack.Navigator>
        <Stack.Screen name="First">{() => content}</Stack.Screen>
        <Stack.Screen name="Second">{() => null}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
  return { pushScreen: () => act(() => navigationRef.navigate('Second')) };
}
