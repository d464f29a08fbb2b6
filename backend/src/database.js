import { Sequelize } from 'sequelize';
import { HttpError } from './HttpError.js';
import { runMigrations } from './migrations/index.js';
import { defineVesselRevision } from './models/VesselRevision.js';

/** These bound the time to a 503 when PostgreSQL stops answering without closing connections. */
const CONNECT_TIMEOUT_MS = 3000;
const QUERY_TIMEOUT_MS = 5000;

const POOL_SIZE = 10;
const MIGRATION_RETRY_INTERVAL_MS = 1000;
const RETRY_AFTER_SECONDS = 5;

function createSequelize(url, { queryTimeoutMs } = {}) {
  return new Sequelize(url, {
    logging: false,
    pool: { max: POOL_SIZE, acquire: CONNECT_TIMEOUT_MS },
    dialectOptions: {
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      query_timeout: queryTimeoutMs,
      keepAlive: true,
    },
  });
}

/** Uses its own connections, without the query timeout, because a migration may take long. */
async function migrateDatabase(url) {
  const sequelize = createSequelize(url);
  try {
    await runMigrations(sequelize);
  } finally {
    await sequelize.close();
  }
}

function createUnavailableError() {
  return new HttpError(503, 'The vessel database is unavailable', {
    retryAfterSeconds: RETRY_AFTER_SECONDS,
  });
}

/**
 * Resolves after the first attempt to migrate. If PostgreSQL is down it still resolves, retries
 * in the background, and `runQuery` rejects with a 503 until the migrations have run.
 */
export async function openDatabase({ url, logger }) {
  const sequelize = createSequelize(url, { queryTimeoutMs: QUERY_TIMEOUT_MS });
  let isMigrated = false;
  let isClosed = false;
  let lastFailure = null;

  /** Logs a repeated cause once, so that an outage does not add a line per request. */
  function logFailure(error) {
    // A refusal on every address of a host name has a code but an empty message.
    const cause = error.message || error.original?.code;
    if (cause !== lastFailure) logger.error({ cause }, 'Database unavailable');
    lastFailure = cause;
  }

  function logRecovery() {
    if (lastFailure !== null) logger.info('Database available');
    lastFailure = null;
  }

  async function migrateWithRetry() {
    if (isClosed) return;
    try {
      await migrateDatabase(url);
      isMigrated = true;
      logRecovery();
    } catch (error) {
      logFailure(error);
      setTimeout(migrateWithRetry, MIGRATION_RETRY_INTERVAL_MS).unref();
    }
  }

  /** Calls `query`, and converts its failure into a 503. */
  async function runQuery(query) {
    if (!isMigrated) throw createUnavailableError();
    try {
      const result = await query();
      logRecovery();
      return result;
    } catch (error) {
      logFailure(error);
      throw createUnavailableError();
    }
  }

  async function close() {
    isClosed = true;
    await sequelize.close();
  }

  await migrateWithRetry();
  return { VesselRevision: defineVesselRevision(sequelize), runQuery, close };
}
