// The fixtures were written by a released version. Never regenerate them: add a migration instead.
import { calculateSurvey, readBackupFile, readSurveyFile } from '@quartermean/core';
import { describe, expect, test } from 'vitest';
import { SIGNATURE } from './builders.js';
import { createMemoryStorage } from './memoryStorage.js';
import { openStores } from './openStores.js';
import { readFixture } from './publishedSurveys.js';

const openStoredFixture = () =>
  openStores(createMemoryStorage(JSON.parse(readFixture('version1/storage.json'))));

function loadOnlyRecord(collection) {
  return collection.loadRecord(collection.getState().summaries[0].id);
}

describe.each([
  ['survey file', () => readSurveyFile(readFixture('version1/survey.dsurvey'))],
  ['backup', () => readBackupFile(readFixture('version1/backup.dsbackup'), {})[0]],
  ['stored survey', async () => loadOnlyRecord((await openStoredFixture()).surveys)],
])('a version 1 %s', (_, readSurvey) => {
  test('gives the same cargo', async () => {
    expect(calculateSurvey(await readSurvey()).cargo).toBe(7164);
  });

  test('keeps its signature', async () => {
    expect((await readSurvey()).signatures.vessel).toEqual(SIGNATURE);
  });
});

test('every type of version 1 record opens', async () => {
  const { collections } = await openStoredFixture();
  expect(await Promise.all(collections.map(loadOnlyRecord))).toMatchObject([
    { port: 'Gdańsk' },
    { lbp: 180 },
    { lbp: null },
    { company: 'Company' },
  ]);
});
