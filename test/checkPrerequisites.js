import { readFileSync } from 'node:fs';
import { describeDatabaseError, getDatabaseUrl } from '../dev/postgres.js';
import { findChromium } from './server/chromium.js';
import { createTestDatabase } from './server/testDatabase.js';

function checkNodeVersion() {
  const { engines } = JSON.parse(readFileSync(new URL('../package.json', import.meta.url)));
  const minVersion = engines.node.replace('>=', '');
  const version = process.versions.node;
  if (version.localeCompare(minVersion, 'en', { numeric: true }) < 0) {
    throw new Error(`Node ${version} is too old.\nInstall Node ${minVersion} or later.`);
  }
}

async function checkPostgres() {
  try {
    const database = await createTestDatabase();
    await database.drop();
  } catch (error) {
    throw new Error(describeDatabaseError(error, getDatabaseUrl()), { cause: error });
  }
}

for (const checkPrerequisite of [checkNodeVersion, checkPostgres, findChromium]) {
  try {
    await checkPrerequisite();
  } catch (error) {
    console.error(`Missing prerequisite: ${error.message}\n`);
    process.exitCode = 1;
  }
}
