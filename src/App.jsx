import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DialogProvider } from './components/DialogProvider';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ToastProvider } from './components/ToastProvider';
import { FONT_ASSETS } from './config/theme';
import { ServicesProvider } from './context/ServicesContext';
import { ThemeProvider } from './context/ThemeContext';
import { useAppStartup } from './hooks/useAppStartup';
import { RootNavigator } from './navigation/RootNavigator';
import { ThemedNavigationContainer } from './navigation/ThemedNavigationContainer';
import { StartupErrorScreen } from './screens/StartupErrorScreen';
import { SyncPrompts } from './screens/sync/SyncPrompts';

/**
 * The whole app.
 * @param {object} props
 * @param {object} props.adapters the device access; see src/platform/deviceAdapters.js
 * @param {import('react').ReactNode} [props.children] rendered above the screens, with access to services and navigation
 */
export function App({ adapters, children }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { services, error, retry } = useAppStartup(adapters);
  const isReady = Boolean((areFontsLoaded || fontError) && (services || error));

  useEffect(() => {
    if (isReady) adapters.hideSplashScreen();
  }, [adapters, isReady]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeProvider>
            <StatusBar style="auto" />
            {isReady && error && <StartupErrorScreen error={error} onRetry={retry} />}
            {isReady && services && (
              <ErrorBoundary>
                <ServicesProvider services={services}>
                  <ToastProvider>
                    <DialogProvider>
                      <ThemedNavigationContainer>
                        <RootNavigator />
                        <SyncPrompts />
                        {children}
                      </ThemedNavigationContainer>
                    </DialogProvider>
                  </ToastProvider>
                </ServicesProvider>
              </ErrorBoundary>
            )}
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
