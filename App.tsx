import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ErrorBoundary } from './src/components/feedback/ErrorBoundary';
import { FeedbackProvider } from './src/components/feedback/FeedbackProvider';
import { RootNavigator } from './src/navigation/RootNavigator';
import { createRuntime, RuntimeContext, type Runtime } from './src/runtime';
import type { Services } from './src/services/types';
import { FONT_ASSETS } from './src/theme/fonts';
import { ThemeProvider } from './src/theme/ThemeProvider';

void SplashScreen.preventAutoHideAsync();

type Props = { services: Services };

export function App({ services }: Props) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [runtime, setRuntime] = useState<Runtime>();
  const isReady = runtime !== undefined && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void createRuntime(services).then(setRuntime);
  }, [services]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={styles.root}>
      <RuntimeContext value={runtime}>
        <StoreProvider store={runtime.store}>
          <QueryClientProvider client={runtime.queryClient}>
            <SafeAreaProvider>
              <KeyboardProvider>
                <ThemeProvider>
                  <ErrorBoundary onError={services.crashReporter.recordError}>
                    <FeedbackProvider>
                      <RootNavigator />
                    </FeedbackProvider>
                  </ErrorBoundary>
                </ThemeProvider>
              </KeyboardProvider>
            </SafeAreaProvider>
          </QueryClientProvider>
        </StoreProvider>
      </RuntimeContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
