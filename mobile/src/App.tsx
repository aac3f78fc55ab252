import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { ConfirmProvider } from './components/ui/ConfirmProvider';
import { ErrorBoundary } from './components/ui/ErrorBoundary';
import { ToastHost } from './components/ui/ToastHost';
import { AppContext } from './hooks/useApp';
import { useForeground } from './hooks/useForeground';
import { RootNavigator } from './navigation/RootNavigator';
import { logWarning } from './services/logging';
import type { Services } from './services/types';
import { getAppStore, refreshServerConfig, type AppStore } from './store/appStore';
import { layout } from './styles/layout';
import { darkTheme, lightTheme, ThemeContext } from './styles/theme';

function LoadedApp({ app }: { app: AppStore }) {
  const systemScheme = useColorScheme();
  const themePreference = useStore(app.device, (state) => state.theme);
  const scheme = themePreference === 'system' ? systemScheme : themePreference;
  const isOnline = useStore(app.runtime, (state) => state.isOnline);

  useEffect(
    () => app.services.network.subscribe((isOnline) => app.runtime.setState({ isOnline })),
    [app],
  );
  useEffect(() => {
    app.services.setColorScheme(themePreference === 'system' ? 'unspecified' : themePreference);
  }, [app, themePreference]);
  useForeground(
    () => {
      refreshServerConfig(app).catch((error: unknown) => {
        logWarning('The server configuration was not refreshed.', error);
      });
    },
    { isEnabled: isOnline },
  );

  return (
    <AppContext value={app}>
      <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>
        <ConfirmProvider>
          <RootNavigator />
          <ToastHost />
        </ConfirmProvider>
      </ThemeContext>
    </AppContext>
  );
}

type LoadResult = { app: AppStore } | { error: unknown };

/** The splash screen stays until the stored state has loaded. */
function AppLoader({ services }: { services: Services }) {
  const [result, setResult] = useState<LoadResult | null>(null);

  useEffect(() => {
    getAppStore(services)
      .then(
        (app) => setResult({ app }),
        (error: unknown) => setResult({ error }),
      )
      .finally(() => SplashScreen.hide());
  }, [services]);

  if (result === null) return null;
  if ('error' in result) throw result.error;
  return (
    <ErrorBoundary>
      <LoadedApp app={result.app} />
    </ErrorBoundary>
  );
}

/** The outer boundary retries loading. The inner one keeps the loaded state, saved or not. */
export function App({ services }: { services: Services }) {
  return (
    <GestureHandlerRootView style={layout.fill}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ErrorBoundary>
          <AppLoader services={services} />
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
