import { expect, it, onTestFinished, vi } from 'vitest';
import { createTestDatabase } from '../test/server/testDatabase.js';
import { SERVER_TEST_TIMEOUTS, createDatabaseForTest } from '../test/server/vitestSetup.js';
import { createDatabaseIfMissing, describeDatabaseError, runStatement } from './postgres.js';

vi.setConfig(SERVER_TEST_TIMEOUTS);

it('creates a missing database', async () => {
  const { url, drop } = await createTestDatabase();
  onTestFinished(drop);
  await drop();

  await createDatabaseIfMissing(url);

  expect(await runStatement(url, 'SELECT 1 AS value')).toEqual([{ value: 1 }]);
});

it('keeps an existing database', async () => {
  const url = await createDatabaseForTest();
  await runStatement(url, 'CREATE TABLE existing AS SELECT 1 AS value');

  await createDatabaseIfMissing(url);

  expect(await runStatement(url, 'SELECT value FROM existing')).toEqual([{ value: 1 }]);
});

it.each([
  ['ECONNREFUSED', 'Start PostgreSQL'],
  ['28P01', 'a role and password that this server accepts'],
  ['42501', 'CREATEDB'],
])('describes error %s with its fix and without the password', (code, expectedFix) => {
  const url = 'postgres://user:secret@127.0.0.1:5432/quartermean';

  const description = describeDatabaseError({ code, message: 'the cause' }, url);

  expect(description).toContain('PostgreSQL at 127.0.0.1:5432 cannot be used: the cause');
  expect(description).toContain(expectedFix);
  expect(description).not.toContain('secret');
});
