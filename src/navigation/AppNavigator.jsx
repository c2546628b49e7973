import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { ErrorBoundary } from '@/Components/Controls/ErrorBoundary';
import { useColors } from '@/hooks/useColors';
import { LAZY_SCREENS, warmUpMath } from '@/navigation/lazyScreens';
import { HomeScreen } from '@/screens/HomeScreen';
import { SPACING } from '@/theme/dimensions';

const WARM_UP_DELAY_MS = 200;

const Stack = createStackNavigator();

function renderScreenLayout({ route, children }) {
  return <ErrorBoundary canGoBack={route.name !== 'Home'}>{children}</ErrorBoundary>;
}

export function AppNavigator() {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const theme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: colors.screenBackground },
  };
  const screenOptions = {
    title: 'Quadrant',
    headerShown: false,
    cardShadowEnabled: false,
    cardStyle: { flex: 1 },
    // The iOS back swipe starts only in the screen's padding, so it never takes a plot's drag.
    gestureResponseDistance: SPACING.lg,
    ...(isMotionReduced && { animation: 'none' }),
  };

  useEffect(() => {
    const timer = setTimeout(warmUpMath, WARM_UP_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <NavigationContainer theme={theme} onReady={SplashScreen.hide}>
      <Stack.Navigator screenOptions={screenOptions} screenLayout={renderScreenLayout}>
        <Stack.Screen name="Home" component={HomeScreen} />
        {Object.entries(LAZY_SCREENS).map(([name, getComponent]) => (
          <Stack.Screen key={name} name={name} getComponent={getComponent} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
