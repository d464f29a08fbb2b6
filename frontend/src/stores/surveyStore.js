import {
  NO_SIGNATURES,
  createSurvey,
  hasSameSurveyContent,
  recalculateSurvey,
} from '@quartermean/core';
import { formatLocalDate, getTimestamp } from '../lib/dates.js';

const PROFILE_ID = 'default';
const PROFILE_FIELDS = ['surveyor', 'company', 'logo'];

/** Extends the `surveys` collection with the rules for creating, editing, signing and importing. */
export function createSurveyStore({ surveys, profiles, createId }) {
  /** Resolves to the id of the new survey. */
  async function startSurvey(vessel) {
    const profile = await profiles.loadRecord(PROFILE_ID);
    const survey = createSurvey({
      ...profile,
      id: createId(),
      vessel,
      date: formatLocalDate(new Date()),
      timestamp: getTimestamp(),
    });
    await surveys.saveRecord(survey);
    return survey.id;
  }

  function saveChanges(id, changes) {
    return surveys.saveRecord(
      recalculateSurvey({ ...surveys.getRecord(id), ...changes, updatedAt: getTimestamp() }),
    );
  }

  /** Changes printed content, which always removes both signatures. */
  function updateContent(id, changes) {
    const write = saveChanges(id, { ...changes, signatures: NO_SIGNATURES });
    const profileChanges = Object.entries(changes).filter(([field]) =>
      PROFILE_FIELDS.includes(field),
    );
    if (profileChanges.length > 0) updateProfile(Object.fromEntries(profileChanges));
    return write;
  }

  async function updateProfile(changes) {
    await profiles.loadRecord(PROFILE_ID);
    await profiles.saveRecord({
      id: PROFILE_ID,
      logo: null,
      ...profiles.getRecord(PROFILE_ID),
      ...changes,
    });
  }

  function setFileName(id, fileName) {
    return saveChanges(id, { fileName });
  }

  function setVesselId(id, vesselId) {
    return saveChanges(id, { vesselId });
  }

  function setSignature(id, party, signature) {
    return saveChanges(id, {
      signatures: { ...surveys.getRecord(id).signatures, [party]: signature },
    });
  }

  /**
   * Compares an imported survey with those on the device. Copies kept side by side differ in `id`
   * but share `createdAt`.
   *
   * @returns {Promise<{ status: 'new'|'duplicate'|'conflict', existing?: object }>}
   */
  async function classifyImport(survey) {
    const relatedIds = surveys
      .getState()
      .summaries.filter(({ id, createdAt }) => id === survey.id || createdAt === survey.createdAt)
      .map(({ id }) => id);
    const related = (await Promise.all(relatedIds.map((id) => surveys.readRecord(id)))).filter(
      Boolean,
    );
    const duplicate = related.find((candidate) => hasSameSurveyContent(candidate, survey));
    if (duplicate) return { status: 'duplicate', existing: duplicate };
    const existing = related.find(({ id }) => id === survey.id);
    return existing ? { status: 'conflict', existing } : { status: 'new' };
  }

  /** Overwrites the survey with the same id only if `shouldReplace`. Resolves to `{ id, isSaved }`. */
  async function importSurvey(survey, { shouldReplace }) {
    const id = surveys.isIdTaken(survey.id) && !shouldReplace ? createId() : survey.id;
    return { id, isSaved: await surveys.saveRecord({ ...survey, id }) };
  }

  /** Resolves to every survey that can be read. */
  async function readAllSurveys() {
    const blobCache = new Map();
    const records = [];
    for (const { id } of surveys.getState().summaries)
      records.push(await surveys.readRecord(id, blobCache));
    return records.filter(Boolean);
  }

  return {
    ...surveys,
    startSurvey,
    updateContent,
    setFileName,
    setVesselId,
    setSignature,
    classifyImport,
    importSurvey,
    readAllSurveys,
  };
}
