import { randomBytes } from 'node:crypto';
import {
  getDatabaseUrl,
  replaceDatabaseName,
  runMaintenanceStatement,
} from '../../dev/postgres.js';

/** Creates an empty database with a unique name on the server that DATABASE_URL names. */
export async function createTestDatabase() {
  const name = `quartermean_test_${randomBytes(8).toString('hex')}`;
  const url = replaceDatabaseName(getDatabaseUrl(), name);
  await runMaintenanceStatement(url, `CREATE DATABASE ${name} TEMPLATE template0`);

  async function drop() {
    await runMaintenanceStatement(url, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
  }

  return { url, drop };
}
