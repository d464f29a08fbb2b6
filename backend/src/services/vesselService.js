import { randomUUID } from 'node:crypto';
import { hasSameVesselContent } from '@quartermean/core';
import { UniqueConstraintError, cast, col } from 'sequelize';
import { HttpError } from '../HttpError.js';
import { MAX_VESSEL_BYTES } from '../limits.js';

const NEWEST_FIRST = [['revision', 'DESC']];
const SUMMARY_ATTRIBUTES = ['revision', 'publishedAt', 'name', 'rowCount', 'minDraft', 'maxDraft'];

function buildNextRecord(vessel, current) {
  const publishedAt = new Date().toISOString();
  return {
    ...vessel,
    id: vessel.id ?? current?.id ?? randomUUID(),
    source: 'shared',
    revision: (current?.revision ?? 0) + 1,
    publishedAt,
    updatedAt: publishedAt,
  };
}

/** The result can be longer than the request body was: `1e5` is written as `100000`. */
function serialiseRecord(record) {
  const json = JSON.stringify(record);
  if (Buffer.byteLength(json) > MAX_VESSEL_BYTES) {
    throw new HttpError(413, `The vessel exceeds the limit of ${MAX_VESSEL_BYTES / 1_000_000} MB`);
  }
  return json;
}

/**
 * The shared vessel database. Revisions are only ever inserted, and a vessel's current record is
 * her highest revision. A publish is therefore one atomic statement, and the primary key
 * (imo, revision) decides between concurrent publishes, whichever process handles them.
 */
export function createVesselService({ database }) {
  const { VesselRevision, runQuery } = database;

  /**
   * Resolves to the newest matching record as JSON text, or null. The text is sent as it was
   * stored, so a lookup neither parses nor serialises the table.
   *
   * @param {{ imo: string, revision?: number }} where
   */
  async function findVesselJson(where) {
    const row = await runQuery(() =>
      VesselRevision.findOne({
        attributes: [[cast(col('record'), 'text'), 'json']],
        where,
        order: NEWEST_FIRST,
        // findOne omits LIMIT when `where` names any primary key column.
        limit: 1,
        raw: true,
      }),
    );
    return row?.json ?? null;
  }

  function listRevisions(imo) {
    return runQuery(() =>
      VesselRevision.findAll({
        attributes: SUMMARY_ATTRIBUTES,
        where: { imo },
        order: NEWEST_FIRST,
        raw: true,
      }),
    );
  }

  /** Resolves to false if a concurrent publish has already inserted this revision number. */
  async function insertRevision(record) {
    const { imo, revision, publishedAt, name, rows } = record;
    const table = { rowCount: rows.length, minDraft: rows[0].draft, maxDraft: rows.at(-1).draft };
    try {
      await VesselRevision.create(
        { imo, revision, publishedAt, name, ...table, record },
        { returning: false },
      );
      return true;
    } catch (error) {
      if (error instanceof UniqueConstraintError) return false;
      throw error;
    }
  }

  /**
   * `vesselJson` is the current record after the call.
   *
   * @returns {Promise<{
   *   outcome: 'created' | 'replaced' | 'unchanged' | 'conflict',
   *   vesselJson: string,
   * }>}
   */
  async function publishVessel(vessel, { replace, expectedRevision }) {
    const currentJson = await findVesselJson({ imo: vessel.imo });
    const current = currentJson && JSON.parse(currentJson);
    if (current) {
      const isStale = expectedRevision !== undefined && expectedRevision !== current.revision;
      if (!replace || isStale) return { outcome: 'conflict', vesselJson: currentJson };
      if (hasSameVesselContent(current, vessel)) {
        return { outcome: 'unchanged', vesselJson: currentJson };
      }
    }

    const record = buildNextRecord(vessel, current);
    const vesselJson = serialiseRecord(record);
    const isInserted = await runQuery(() => insertRevision(record));
    if (!isInserted) return publishVessel(vessel, { replace, expectedRevision });
    return { outcome: current ? 'replaced' : 'created', vesselJson };
  }

  async function isAvailable() {
    try {
      await runQuery(() => VesselRevision.findOne({ attributes: ['imo'], raw: true }));
      return true;
    } catch {
      // runQuery has logged the cause.
      return false;
    }
  }

  return { findVesselJson, listRevisions, publishVessel, isAvailable };
}
