import { getFirstIssue, hasSameVesselContent, isValidImo, vesselSchema } from '@quartermean/core';
import { VesselApiError } from '../frontend/src/services/vesselApiError.js';
import { buildRecognitionResult } from './fakeRecogniser.js';

const cloneJson = (value) => JSON.parse(JSON.stringify(value));

function createRejection({ field, message }) {
  return new VesselApiError('rejected', `${field}: ${message}`, { field });
}

function parseVessel(vessel) {
  const result = vesselSchema.safeParse(vessel);
  if (!result.success) throw createRejection(getFirstIssue(result.error));
  return result.data;
}

function summariseRevision({ revision, publishedAt, name, rows }) {
  const draftRange = { minDraft: rows[0].draft, maxDraft: rows.at(-1).draft };
  return { revision, publishedAt, name, rowCount: rows.length, ...draftRange };
}

/**
 * An in-memory VesselApi. Each of `vessels` is published in order, so a repeated IMO number
 * becomes a further revision. `setAvailable(false)` makes every call 'unavailable'.
 */
export function createFakeVesselApi({ vessels = [], recognisedRows } = {}) {
  const revisionsByImo = new Map();
  let isAvailable = true;

  function checkConnection(signal) {
    if (signal?.aborted) throw new VesselApiError('cancelled', 'The request was cancelled');
    if (!isAvailable) throw new VesselApiError('unavailable', 'Network Error');
  }

  /** Newest first. */
  function getRevisions(imo) {
    if (!isValidImo(imo)) {
      throw createRejection({ field: 'imo', message: 'must be a valid 7-digit IMO number' });
    }
    return revisionsByImo.get(imo) ?? [];
  }

  function addRevision(vessel) {
    const revisions = getRevisions(vessel.imo);
    const publishedAt = new Date().toISOString();
    const record = {
      ...vessel,
      id: vessel.id ?? revisions[0]?.id ?? `00000000-0000-4000-8000-00000${vessel.imo}`,
      source: 'shared',
      revision: revisions.length + 1,
      publishedAt,
      updatedAt: publishedAt,
    };
    revisionsByImo.set(vessel.imo, [record, ...revisions]);
    return record;
  }

  vessels.map(parseVessel).forEach(addRevision);

  return {
    async findVessel(imo, { signal } = {}) {
      checkConnection(signal);
      return cloneJson(getRevisions(imo)[0] ?? null);
    },

    async publishVessel(input, { expectedRevision } = {}) {
      checkConnection();
      const vessel = parseVessel(input);
      const [current] = getRevisions(vessel.imo);
      if (current && hasSameVesselContent(current, vessel)) {
        return { status: 'published', vessel: cloneJson(current) };
      }
      if (current && current.revision !== expectedRevision) {
        return { status: 'conflict', vessel: cloneJson(current) };
      }
      return { status: 'published', vessel: cloneJson(addRevision(vessel)) };
    },

    async listRevisions(imo) {
      checkConnection();
      return getRevisions(imo).map(summariseRevision);
    },

    async getRevision(imo, revision) {
      checkConnection();
      const record = getRevisions(imo).find((candidate) => candidate.revision === revision);
      if (!record) throw createRejection({ field: 'revision', message: 'does not exist' });
      return cloneJson(record);
    },

    async checkHealth() {
      checkConnection();
    },

    async recogniseTable(_image, { signal, onUploadProgress } = {}) {
      checkConnection(signal);
      onUploadProgress?.(1);
      return cloneJson(buildRecognitionResult(recognisedRows));
    },

    setAvailable(value) {
      isAvailable = value;
    },
  };
}
