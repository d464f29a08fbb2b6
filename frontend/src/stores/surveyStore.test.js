import { NO_SIGNATURES } from '@quartermean/core';
import { beforeEach, expect, test } from 'vitest';
import { SIGNATURE, buildCompleteSurvey } from '../../../test/builders.js';
import { createMemoryStorage } from '../../../test/memoryStorage.js';
import { openStores } from '../../../test/openStores.js';

const survey = buildCompleteSurvey({ signatures: { vessel: SIGNATURE, surveyor: SIGNATURE } });
const editedCopy = { ...survey, port: 'Santos' };

let surveys;

beforeEach(async () => {
  ({ surveys } = await openStores(createMemoryStorage()));
  await surveys.saveRecord(survey);
});

test('clears both signatures when the content changes', () => {
  surveys.updateContent(survey.id, { remarks: 'Rain' });
  expect(surveys.getRecord(survey.id).signatures).toEqual(NO_SIGNATURES);
});

test.each([
  ['duplicate', { ...survey, updatedAt: '2027-02-01T00:00:00.000Z' }],
  ['conflict', editedCopy],
  ['conflict', { ...survey, signatures: NO_SIGNATURES }],
  ['new', { ...editedCopy, id: 'other' }],
])('classifies an import as %s', async (status, imported) => {
  expect((await surveys.classifyImport(imported)).status).toBe(status);
});

test('recognises a copy that was already kept beside the original', async () => {
  await surveys.importSurvey(editedCopy, { shouldReplace: false });
  expect((await surveys.classifyImport(editedCopy)).status).toBe('duplicate');
});
