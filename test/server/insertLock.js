import pg from 'pg';
import { waitUntil } from '../../dev/waitUntil.js';

const COUNT_WAITING_SQL = `
  SELECT count(*)::int AS count FROM pg_locks
  WHERE NOT granted
    AND relation = 'vessel_revisions'::regclass
    AND database = (SELECT oid FROM pg_database WHERE datname = current_database())`;

/** Blocks every INSERT of a revision, but no read, so that a test can act mid-publish. */
export async function acquireInsertLock(databaseUrl) {
  const client = new pg.Client({ connectionString: databaseUrl });
  await client.connect();
  await client.query('BEGIN; LOCK TABLE vessel_revisions IN SHARE MODE');

  function waitForInserts(insertCount) {
    return waitUntil(async () => {
      const { rows } = await client.query(COUNT_WAITING_SQL);
      return rows[0].count >= insertCount;
    });
  }

  return { waitForInserts, release: () => client.end() };
}
