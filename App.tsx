import './global.css';
import { useEffect, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DoubleTapGuard } from './src/components/DoubleTapGuard';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { ToastProvider } from './src/components/ToastProvider';
import { ScreenStack } from './src/navigation/ScreenStack';
import type { Services } from './src/services/services';
import { ServicesContext, useServices } from './src/services/ServicesContext';
import { useSettings } from './src/store/hooks';
import { StoreProvider } from './src/store/StoreProvider';
import { ThemeProvider } from './src/theme/ThemeProvider';
import { TranslationPackProvider } from './src/translation/TranslationPackProvider';

function ThemedScreens(): ReactElement {
  const { system } = useServices();
  const { appearance } = useSettings();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  useEffect(() => {
    system.setAppearance(appearance);
  }, [system, appearance]);
  useEffect(() => {
    system.hideSplashScreen();
  }, [system]);

  return (
    <ThemeProvider scheme={appearance === 'system' ? systemScheme : appearance}>
      <DoubleTapGuard>
        <ToastProvider>
          <TranslationPackProvider>
            <ErrorBoundary>
              <ScreenStack />
            </ErrorBoundary>
          </TranslationPackProvider>
        </ToastProvider>
      </DoubleTapGuard>
    </ThemeProvider>
  );
}

export function App({ services }: { services: Services }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <StoreProvider>
            <ThemedScreens />
          </StoreProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
