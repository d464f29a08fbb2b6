import { SequelizeStorage, Umzug } from 'umzug';
import * as createVesselRevisions from './001-create-vessel-revisions.js';

/** Each must be idempotent: a process killed before it records a migration will run it again. */
const MIGRATIONS = [createVesselRevisions];

/** Applies the pending migrations. Processes that start together take turns. */
export async function runMigrations(sequelize) {
  const umzug = new Umzug({
    migrations: MIGRATIONS,
    context: sequelize.getQueryInterface(),
    storage: new SequelizeStorage({ sequelize, tableName: 'migrations' }),
  });
  // The transaction only scopes the lock, which PostgreSQL also releases if this process dies.
  await sequelize.transaction(async (transaction) => {
    await sequelize.query("SELECT pg_advisory_xact_lock(hashtext('quartermean migrations'))", {
      transaction,
    });
    await umzug.up();
  });
}
