import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useServices, useStores } from '../contexts/AppContext.js';

const OFFLINE_PROBE_INTERVAL_MS = 5000;

/** Monitors the shared database while the screen is focused. */
export function useIsOffline() {
  const { connection } = useStores();
  const { subscribeToConnectivity } = useServices();

  useFocusEffect(
    useCallback(() => {
      connection.probeServer();
      const unsubscribe = subscribeToConnectivity((isConnected) =>
        isConnected ? connection.probeServer() : connection.setOffline(true),
      );
      const timer = setInterval(
        () => connection.getState().isOffline && connection.probeServer(),
        OFFLINE_PROBE_INTERVAL_MS,
      );
      return () => {
        unsubscribe();
        clearInterval(timer);
      };
    }, [connection, subscribeToConnectivity]),
  );

  return useStore(connection, ({ isOffline }) => isOffline);
}
