import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Platform } from 'react-native';
import { ROUTES } from './routes.js';

const Stack = createNativeStackNavigator();

const LINKING = {
  // Paths give the browser its history and reload. On a phone an incoming URL is a file, not a route.
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    initialRouteName: 'Surveys',
    screens: Object.fromEntries(Object.entries(ROUTES).map(([name, { path }]) => [name, path])),
  },
};

const DOCUMENT_TITLE = { enabled: false };

export function AppNavigator() {
  return (
    <NavigationContainer linking={LINKING} documentTitle={DOCUMENT_TITLE}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(ROUTES).map(([name, { component, getId }]) => (
          // On the signature pad, a stroke from the left edge must not be taken for the back gesture.
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            getId={getId}
            options={{ gestureEnabled: name !== 'Signature', fullScreenGestureEnabled: false }}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
