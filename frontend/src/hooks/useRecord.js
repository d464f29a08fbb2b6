import { useEffect } from 'react';
import { useStore } from 'zustand';

function getStatus({ records, summaries, damagedIds }, id) {
  if (records.get(id)) return 'ready';
  if (damagedIds.includes(id)) return 'damaged';
  return summaries.some((summary) => summary.id === id) ? 'loading' : 'absent';
}

/** Loads and observes the record `id` of a collection. `id` may be null. */
export function useRecord(collection, id) {
  const record = useStore(collection, ({ records }) => records.get(id) ?? null);
  const status = useStore(collection, (state) => getStatus(state, id));
  useEffect(() => {
    if (status === 'loading') collection.loadRecord(id);
  }, [collection, id, status]);
  return { record, status };
}
