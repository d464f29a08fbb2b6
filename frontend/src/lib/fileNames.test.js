import { expect, test } from 'vitest';
import { buildSurvey } from '../../../test/builders.js';
import { getSurveyFileName, sanitiseFileName } from './fileNames.js';

test.each([
  ['Świnoujście Отчёт 青岛', 'Świnoujście Отчёт 青岛'],
  ['M/V "Star": 1\\2?', 'M-V -Star- 1-2'],
  ['../../report', 'report'],
  ['Report.PDF', 'Report'],
  ['two\nlines. ', 'two lines'],
  ['CON', '_CON'],
])('sanitises %j to %j', (name, expected) => {
  expect(sanitiseFileName(name)).toBe(expected);
});

test('keeps a long name of four-byte letters within 255 bytes', () => {
  const fileName = getSurveyFileName(buildSurvey({ fileName: '𠀀'.repeat(100) }), 'dsurvey');
  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});

test('uses the default name when nothing usable was typed', () => {
  expect(getSurveyFileName(buildSurvey({ fileName: '???' }), 'pdf')).toBe(
    'Draft survey 2027-01-08 Test Carrier.pdf',
  );
});
