import { useFonts } from 'expo-font';
import { useEffect, type ReactElement } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Navigation } from './Navigation';
import { StartupFailureScreen } from './screens/startup/StartupFailureScreen';
import type { Services } from './services';
import { AppStoreContext } from './state/hooks';
import { useStoreStartup } from './state/useStoreStartup';
import { FONT_SOURCES } from './ui/fonts';
import { SnackbarProvider } from './ui/Snackbar';
import { paperTheme } from './ui/theme';
import { colors } from './ui/tokens';

export function App({ services }: { services: Services }): ReactElement {
  const { state, retryStartup, resetDatabase } = useStoreStartup(services);
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  // Without its fonts the app is still usable in the system's.
  const isReady = state.status !== 'opening' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) services.system.hideSplashScreen();
  }, [isReady, services]);

  return (
    <View style={styles.root}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider>
        {/* Above PaperProvider, whose portal host renders the dialogs. */}
        <AppStoreContext value={state.status === 'ready' ? state.store : null}>
          <PaperProvider theme={paperTheme}>
            <SnackbarProvider>
              {isReady && state.status === 'ready' && <Navigation />}
              {isReady && state.status === 'failed' && (
                <StartupFailureScreen
                  failure={state.failure}
                  onRetry={retryStartup}
                  onResetDatabase={resetDatabase}
                />
              )}
            </SnackbarProvider>
          </PaperProvider>
        </AppStoreContext>
      </SafeAreaProvider>
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.background } });
