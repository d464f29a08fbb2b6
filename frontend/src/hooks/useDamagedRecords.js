import { calculateSum } from '@quartermean/core';
import { useCallback, useSyncExternalStore } from 'react';
import { useServices, useStores } from '../contexts/AppContext.js';
import { useErrorDialog } from './useErrorDialog.js';

export function useDamagedRecords() {
  const { files } = useServices();
  const { collections } = useStores();
  const catchErrors = useErrorDialog();

  const subscribeToCollections = useCallback(
    (listener) => {
      const unsubscribers = collections.map((collection) => collection.subscribe(listener));
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    [collections],
  );
  const damagedCount = useSyncExternalStore(subscribeToCollections, () =>
    calculateSum(collections.map((collection) => collection.getState().damagedIds.length)),
  );

  const exportDamagedRecords = catchErrors('The records were not exported', async () => {
    const records = await Promise.all(
      collections.map((collection) => collection.readDamagedRecords()),
    );
    await files.shareTextFile({
      fileName: 'Quartermean damaged records.json',
      text: JSON.stringify(records.flat()),
      mimeType: 'application/json',
    });
  });

  return { damagedCount, exportDamagedRecords };
}
