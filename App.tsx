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
import { RuntimeContext, type Runtime } from './src/runtime';
import { FONT_ASSETS } from './src/theme/fonts';
import { ThemeProvider } from './src/theme/ThemeProvider';

void SplashScreen.preventAutoHideAsync();

type Props = {
  /** Created once by the entry point: Android mounts App again each time it recreates the activity. */
  runtimePromise: Promise<Runtime>;
};

export function App({ runtimePromise }: Props) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [runtime, setRuntime] = useState<Runtime>();
  const isReady = runtime !== undefined && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void runtimePromise.then(setRuntime);
  }, [runtimePromise]);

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
                <ThemeProvider appearance={runtime.services.appearance}>
                  <ErrorBoundary onError={runtime.services.crashReporter.recordError}>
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
