import { View } from 'react-native';
import { useStore } from 'zustand';
import { useStores } from '../contexts/AppContext.js';
import { spacing } from '../theme.js';
import { Banner } from './Banner.js';

export function StorageErrorBanner() {
  const { writeQueue } = useStores();
  const error = useStore(writeQueue, (state) => state.error);
  if (!error) return null;

  const isFull = /quota|full|space/i.test(`${error.name} ${error.message}`);
  const cause = isFull
    ? 'Storage is full: free some space or delete an old survey.'
    : 'This device refused to store them.';
  return (
    <View style={{ padding: spacing.sm }}>
      <Banner
        tone="error"
        testID="storage-error"
        title="Your latest changes are not saved"
        message={`${cause} Keep the app open until this clears.`}
        action={{ label: 'Retry', onPress: writeQueue.retryWrites }}
      />
    </View>
  );
}
