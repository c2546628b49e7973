import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';

import { HomeScreen } from '@/screens/HomeScreen';

const Stack = createStackNavigator();

const SCREEN_OPTIONS = { headerShown: false, title: 'Quadrant', cardStyle: { flex: 1 } };

export function AppNavigator() {
  return (
    <NavigationContainer>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Home" component={HomeScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
