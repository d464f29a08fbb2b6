import { createStore } from 'zustand';
import { createRecordRepository } from '../services/storage/recordRepository.js';
import {
  PROFILE_RECORD,
  SURVEY_RECORD,
  VESSEL_FORM_RECORD,
  VESSEL_RECORD,
} from '../services/storage/recordTypes.js';
import { createCollection } from './collection.js';
import { createConnectionStore } from './connectionStore.js';
import { createDialogStore } from './dialogStore.js';
import { createSurveyStore } from './surveyStore.js';
import { createVesselStore } from './vesselStore.js';
import { createWriteQueue } from './writeQueue.js';

export function createStores({ keyValueStore, vesselApi, createId }) {
  const repository = createRecordRepository(keyValueStore);
  const writeQueue = createWriteQueue(repository);
  const collections = [SURVEY_RECORD, VESSEL_RECORD, VESSEL_FORM_RECORD, PROFILE_RECORD].map(
    (type) => createCollection(type, { repository, writeQueue }),
  );
  keyValueStore.subscribeToExternalWrites?.((key) =>
    collections.forEach((collection) => collection.reloadKey(key)),
  );
  const [surveys, vessels, vesselForms, profiles] = collections;

  return {
    collections,
    writeQueue,
    surveys: createSurveyStore({ surveys, profiles, createId }),
    vessels: createVesselStore({ vessels, createId }),
    vesselForms,
    connection: createConnectionStore(vesselApi),
    dialogs: createDialogStore(),
    tableUndo: createStore(() => ({ message: null, previousTable: null, rowsAfter: null })),
    loadSummaries: () => Promise.all(collections.map((collection) => collection.loadSummaries())),
  };
}
