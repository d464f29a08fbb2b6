import { useStores } from '../contexts/AppContext.js';
import { Banner } from './Banner.js';

export const OFFLINE_MESSAGE = 'Offline – shared database unavailable';

export function OfflineBanner() {
  const { connection } = useStores();
  return (
    <Banner
      tone="warning"
      message={OFFLINE_MESSAGE}
      action={{ label: 'Retry', onPress: connection.probeServer }}
    />
  );
}
