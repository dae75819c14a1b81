import { ReadexPro_400Regular } from '@expo-google-fonts/readex-pro/400Regular';
import { ReadexPro_500Medium } from '@expo-google-fonts/readex-pro/500Medium';
import { ReadexPro_600SemiBold } from '@expo-google-fonts/readex-pro/600SemiBold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppProviders } from './AppProviders';
import type { AppServices } from './createAppServices';
import { LockGate } from './features/app-lock/LockGate';
import { LoadFailureScreen } from './features/settings/LoadFailureScreen';
import { useTranslator } from './i18n/translator';
import { Navigation } from './navigation/Navigation';
import { useObservable } from './state/useObservable';
import { ScreenErrorBoundary } from './ui/ErrorBoundary';
import { useTheme } from './ui/theme';

const FONTS = { ReadexPro_400Regular, ReadexPro_500Medium, ReadexPro_600SemiBold };

interface AppProps {
  services: AppServices;
}

/** Renders nothing, behind the splash screen, until the fonts and the stored data have loaded or failed. */
function AppContent({ services }: AppProps): ReactElement | null {
  const { layout } = services.adapters;
  const { direction } = useTranslator();
  const { colors } = useTheme();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const loadStatus = useObservable(services.store.persistence.loadStatus);
  const isStarting = loadStatus === 'loading' || (!areFontsLoaded && !fontError);

  useEffect(() => layout.setRootBackgroundColor(colors.background), [layout, colors]);
  useEffect(() => {
    if (!isStarting) layout.hideSplashScreen();
  }, [layout, isStarting]);

  if (isStarting) return null;
  return (
    <layout.DirectionRoot direction={direction}>
      <ScreenErrorBoundary isHeaderless>
        {loadStatus === 'ready' ? (
          <LockGate>
            <Navigation sources={services.navigationSources} />
          </LockGate>
        ) : (
          <LoadFailureScreen status={loadStatus} />
        )}
      </ScreenErrorBoundary>
    </layout.DirectionRoot>
  );
}

export function App({ services }: AppProps): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <StatusBar style="auto" />
        <AppProviders services={services}>
          <AppContent services={services} />
        </AppProviders>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
