import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DialogHost, EmptyState, ToastHost } from './components/index.js';
import { AppContext } from './contexts/AppContext.js';
import { useStartup } from './hooks/useStartup.js';
import { AppNavigator } from './navigation/AppNavigator.js';
import { createStores } from './stores/createStores.js';

function AppContent() {
  const { status, retryStartup } = useStartup();
  if (status === 'loading') return null;
  if (status === 'failed') {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="The saved surveys could not be read"
        message="Nothing was changed. Free some space on this device, then try again."
        action={{ label: 'Retry', onPress: retryStartup }}
      />
    );
  }
  return <AppNavigator />;
}

export function App({ services }) {
  const [context] = useState(() => ({ services, stores: createStores(services) }));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <AppContext value={context}>
          <StatusBar style="dark" />
          <DialogHost>
            <AppContent />
          </DialogHost>
          <ToastHost />
        </AppContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
