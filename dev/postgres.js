import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/quartermean';

const CONNECT_TIMEOUT_MS = 10_000;
const MAINTENANCE_DATABASE = 'postgres';
const UNKNOWN_DATABASE_CODE = '3D000';

const SET_URL_FIX = 'Set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE';
const LOGIN_FIX = `${SET_URL_FIX} with a role and password that this server accepts.`;

/** Keyed by Node's error code or PostgreSQL's SQLSTATE. */
const FIX_BY_ERROR_CODE = {
  ECONNREFUSED:
    'Start PostgreSQL (Linux: `sudo service postgresql start`; macOS: `brew services start ' +
    'postgresql`), or set DATABASE_URL to a server that is running.',
  28000: LOGIN_FIX,
  '28P01': LOGIN_FIX,
  42501: 'Let the role create databases: `ALTER ROLE <role> CREATEDB`.',
};

export function getDatabaseUrl() {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

export function replaceDatabaseName(databaseUrl, name) {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

/** Runs one statement on a connection of its own and resolves to the rows. */
export async function runStatement(databaseUrl, sql, parameters) {
  const client = new pg.Client({
    connectionString: new URL(databaseUrl).href,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return (await client.query(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}

/** Runs one statement on the server of `databaseUrl`, whose own database need not exist. */
export async function runMaintenanceStatement(databaseUrl, sql) {
  return runStatement(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE), sql);
}

export async function createDatabaseIfMissing(databaseUrl) {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (error.code !== UNKNOWN_DATABASE_CODE) throw error;
    const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    await runMaintenanceStatement(databaseUrl, `CREATE DATABASE ${pg.escapeIdentifier(name)}`);
  }
}

/** Returns the cause of a failed connection and its fix. The password is never included. */
export function describeDatabaseError(error, databaseUrl) {
  if (!URL.canParse(databaseUrl)) return `DATABASE_URL is not a PostgreSQL URL.\n${SET_URL_FIX}.`;
  const { host } = new URL(databaseUrl);
  const fix = FIX_BY_ERROR_CODE[error.code] ?? `${SET_URL_FIX}.`;
  return `PostgreSQL at ${host} cannot be used: ${error.message || error.code}.\n${fix}`;
}
