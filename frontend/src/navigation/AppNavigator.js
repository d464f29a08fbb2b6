import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useStores } from '../contexts/AppContext.js';
import { ScreenErrorBoundary } from './ScreenErrorBoundary.js';
import { LINKING } from './linking.js';
import { ROUTES } from './routes.js';

const Stack = createNativeStackNavigator();

const DOCUMENT_TITLE = { enabled: false };

const renderScreenLayout = ({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>;

export function AppNavigator() {
  const { dialogs } = useStores();
  return (
    <NavigationContainer linking={LINKING} documentTitle={DOCUMENT_TITLE}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={renderScreenLayout}
        // A question must not outlive the screen that it is about.
        screenListeners={{ focus: () => dialogs.closeDialog() }}
      >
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
