import { describe, expect, test, vi } from 'vitest';
import { SIGNATURE, buildCompleteSurvey, buildSurvey } from '../../../test/builders.js';
import { getPublishedCase } from '../../../test/publishedSurveys.js';
import { calculateSurvey } from '../survey/calculateSurvey.js';
import { NO_SIGNATURES } from '../survey/signatures.js';
import { writeBackupFile } from './backupFile.js';
import { readSurveyFile, writeSurveyFile } from './surveyFile.js';

const signedSurvey = buildCompleteSurvey({
  port: 'Gdańsk <Новороссийск> & "青岛"',
  signatures: { vessel: SIGNATURE, surveyor: SIGNATURE },
});
const signedText = writeSurveyFile(signedSurvey);

function editFile(mutate) {
  const file = JSON.parse(signedText);
  mutate(file);
  return JSON.stringify(file);
}

test.each([
  ['a signed survey', signedSurvey],
  ['an empty survey', buildSurvey()],
])('reads back %s unchanged, with no warning', (_, survey) => {
  const onWarning = vi.fn();
  expect(readSurveyFile(writeSurveyFile(survey), { onWarning })).toEqual(survey);
  expect(onWarning).not.toHaveBeenCalled();
});

test('reads a file that was indented and saved with a byte order mark', () => {
  expect(readSurveyFile(`\uFEFF${JSON.stringify(JSON.parse(signedText), null, 2)}`)).toEqual(
    signedSurvey,
  );
});

test('accepts a survey with only the base fields', () => {
  const { id, vesselId, createdAt, updatedAt, date } = signedSurvey;
  const { vessel, reading } = getPublishedCase('post-panamax-initial');
  const text = writeSurveyFile({
    ...{ id, vesselId, createdAt, updatedAt, date },
    ...{ status: 'complete', port: '', surveyor: '', remarks: '', fileName: '' },
    vesselSnapshot: {
      ...vessel,
      id: vesselId,
      imo: '9123453',
      name: 'A',
      source: 'local',
      publishedAt: null,
      updatedAt,
    },
    initial: { ...reading, result: null },
    final: { ...getPublishedCase('post-panamax-loaded').reading, result: null },
  });
  expect(calculateSurvey(readSurveyFile(text)).cargo).toBe(88759.743);
});

describe('a file with an altered result', () => {
  const text = editFile((file) => (file.survey.final.result.netDisplacement += 500));

  test('is recalculated', () => {
    expect(readSurveyFile(text).final.result.netDisplacement).toBe(18000);
  });

  test('loses its signatures', () => {
    expect(readSurveyFile(text).signatures).toEqual(NO_SIGNATURES);
  });

  test('produces a warning', () => {
    const onWarning = vi.fn();
    readSurveyFile(text, { onWarning });
    expect(onWarning).toHaveBeenCalledWith(expect.stringContaining('recalculated'));
  });
});

test('removes the signatures of a file whose remarks were edited', () => {
  const text = editFile((file) => (file.survey.remarks = 'Cargo wet'));
  expect(readSurveyFile(text).signatures).toEqual(NO_SIGNATURES);
});

test.each([
  ['an empty file', ' \n', /is empty/],
  ['a truncated file', signedText.slice(0, 500), /cut off/],
  ['a PDF', '%PDF-1.7', /not a Quartermean survey file/],
  ['other JSON', '{"name":"x"}', /not a Quartermean survey file/],
  ['JSON null', 'null', /not a Quartermean survey file/],
  ['a backup', writeBackupFile([]), /Restore a backup/],
  ['a newer version', editFile((file) => (file.version = 2)), /newer version/],
  ['a file over 10 MB', `${signedText}${' '.repeat(10_000_000)}`, /at most 10 MB/],
  ['a multi-byte file over 10 MB', '青'.repeat(4_000_000), /at most 10 MB/],
  ['a missing survey', editFile((file) => delete file.survey), /damaged/],
  ['a draft of 31 m', editFile((file) => (file.survey.initial.fwdP = 31)), /initial\.fwdP/],
  [
    'markup in a signature',
    editFile((file) => (file.survey.signatures.vessel.strokes = [[['"><script>', 1]]])),
    /signatures\.vessel/,
  ],
  [
    'markup in the logo',
    editFile((file) => (file.survey.logo = { pngBase64: '"><script>' })),
    /logo/,
  ],
])('rejects %s', (_, text, message) => {
  expect(() => readSurveyFile(text)).toThrow(message);
});
