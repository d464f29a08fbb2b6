import { createStore } from 'zustand';
import { getRecordKey } from '../services/storage/recordRepository.js';

/**
 * The live state of all records of one type: every summary, and the records opened so far.
 * A change is visible at once and is written through to storage.
 */
export function createCollection(type, { repository, writeQueue }) {
  const store = createStore(() => ({ summaries: [], records: new Map(), damagedIds: [] }));

  function hasRecord(id) {
    return store.getState().summaries.some((summary) => summary.id === id);
  }

  function isIdTaken(id) {
    return hasRecord(id) || store.getState().damagedIds.includes(id);
  }

  /** Returns null unless the record is already loaded. */
  function getRecord(id) {
    return store.getState().records.get(id) ?? null;
  }

  async function loadSummaries() {
    store.setState(await repository.listSummaries(type));
  }

  /** Resolves to null if the record is absent or damaged. Does not retain the record in memory. */
  async function readRecord(id, blobCache) {
    if (!hasRecord(id)) return null;
    try {
      return getRecord(id) ?? (await repository.readRecord(type, id, blobCache));
    } catch {
      store.setState(({ damagedIds }) => ({ damagedIds: [...new Set([...damagedIds, id])] }));
      return null;
    }
  }

  async function loadRecord(id) {
    const record = await readRecord(id);
    if (record && hasRecord(id) && !getRecord(id)) {
      store.setState(({ records }) => ({ records: new Map(records).set(id, record) }));
    }
    return getRecord(id);
  }

  /** Takes over an external change, so that the next write does not restore a stale record. */
  async function reloadKey(key) {
    const prefix = getRecordKey(type, '');
    if (!key.startsWith(prefix)) return;
    const { summaries } = await repository.listSummaries(type);
    store.setState(({ records }) => ({
      summaries,
      records: new Map(records).set(key.slice(prefix.length), null),
    }));
  }

  /** Resolves to whether the write succeeded. */
  function saveRecord(record) {
    const { id } = record;
    store.setState(({ summaries, records }) => ({
      summaries: [
        ...summaries.filter((summary) => summary.id !== id),
        { id, ...type.summarise(record) },
      ],
      records: new Map(records).set(id, record),
    }));
    return writeQueue.saveRecord(type, record);
  }

  function removeRecord(id) {
    store.setState(({ summaries, records, damagedIds }) => ({
      summaries: summaries.filter((summary) => summary.id !== id),
      records: new Map(records).set(id, null),
      damagedIds: damagedIds.filter((damagedId) => damagedId !== id),
    }));
    return writeQueue.removeRecord(type, id);
  }

  function readDamagedRecords() {
    return Promise.all(store.getState().damagedIds.map((id) => repository.readRawRecord(type, id)));
  }

  return {
    ...store,
    hasRecord,
    isIdTaken,
    getRecord,
    loadSummaries,
    readRecord,
    loadRecord,
    reloadKey,
    saveRecord,
    removeRecord,
    readDamagedRecords,
  };
}
