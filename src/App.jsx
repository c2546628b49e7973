import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';

import { ThemeProvider } from '@/Components/Controls/ThemeProvider';
import { ToastHost } from '@/Components/Overlays/ToastHost';
import { AppContext } from '@/hooks/useAppContext';
import { AppNavigator } from '@/navigation/AppNavigator';
import { createStores } from '@/stores/createStores';
import { FONT_ASSETS } from '@/theme/fontAssets';

SplashScreen.preventAutoHideAsync();

/** `services` has the shape of deviceServices. */
export function App({ services }) {
  const [appContext] = useState(() => ({ services, stores: createStores(services) }));
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);

  useEffect(() => {
    const { settingsStore, savedStore } = appContext.stores;
    settingsStore.getState().loadSettings();
    savedStore.getState().loadCalculations();
  }, [appContext]);

  if (!areFontsLoaded && !fontError) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppContext value={appContext}>
          <ThemeProvider>
            <StatusBar style="auto" />
            <AppNavigator />
            <ToastHost />
          </ThemeProvider>
        </AppContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
