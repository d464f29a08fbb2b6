import { expect, test, vi } from 'vitest';
import { SIGNATURE, buildCompleteSurvey } from '../../../test/builders.js';
import { readBackupFile, writeBackupFile } from './backupFile.js';

const surveys = [
  buildCompleteSurvey({ id: 'a', signatures: { vessel: SIGNATURE, surveyor: null } }),
  buildCompleteSurvey({ id: 'b', logo: { pngBase64: 'AAAA' } }),
];

test('reads back every survey unchanged', () => {
  expect(readBackupFile(writeBackupFile(surveys), { onWarning: vi.fn() })).toEqual(surveys);
});

test('stores a repeated vessel snapshot once', () => {
  expect(writeBackupFile(surveys).match(/"rows"/g)).toHaveLength(1);
});

test('reports a damaged survey and restores the others', () => {
  const backup = JSON.parse(writeBackupFile(surveys));
  backup.entries[0].survey.vesselSnapshot = 99;
  const onWarning = vi.fn();
  expect(readBackupFile(JSON.stringify(backup), { onWarning })).toEqual([surveys[1]]);
  expect(onWarning).toHaveBeenCalledWith(expect.stringMatching(/^Survey 1: .*vesselSnapshot/));
});
