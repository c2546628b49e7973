import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ThemeProvider } from '@/Components/Controls/ThemeProvider';
import { AppContext } from '@/hooks/useAppContext';
import { AppNavigator } from '@/navigation/AppNavigator';
import { createStores } from '@/stores/createStores';
import { FONT_ASSETS } from '@/theme/fontAssets';

export function App({ services }) {
  const [appContext] = useState(() => ({ services, stores: createStores(services) }));
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <AppContext value={appContext}>
          <ThemeProvider>
            <StatusBar style="auto" />
            <AppNavigator />
          </ThemeProvider>
        </AppContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
