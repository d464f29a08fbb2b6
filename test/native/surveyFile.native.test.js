import { readSurveyFile } from '@quartermean/core';
import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';
import { buildCompleteSurvey } from '../builders.js';
import {
  flushUpdates,
  launchApp,
  launchOnReport,
  pressButton,
  writeSurveyToCache,
} from './appDriver.js';

const survey = buildCompleteSurvey({ port: 'Новороссийск' });

const getCargoFigure = () => screen.getByTestId('cargo-figure');

test('a file tapped in another app opens at cold start', async () => {
  await launchApp({ initialUrl: writeSurveyToCache(survey) });
  expect(getCargoFigure()).toHaveTextContent(/7000\.000 t/);
});

test('a file tapped in another app opens at warm start', async () => {
  await launchApp();
  const url = writeSurveyToCache(survey);
  Linking.addEventListener.mock.calls.forEach(([, listener]) => listener({ url }));
  await flushUpdates();
  expect(getCargoFigure()).toHaveTextContent(/7000\.000 t/);
});

test('a picked file with no extension opens', async () => {
  getDocumentAsync.mockResolvedValueOnce({
    canceled: false,
    assets: [{ uri: writeSurveyToCache(survey) }],
  });
  await launchApp();
  await pressButton('Open survey file');
  expect(getCargoFigure()).toHaveTextContent(/7000\.000 t/);
});

test('Save survey file shares a file that reads back unchanged', async () => {
  await launchOnReport(survey);
  await pressButton('Save survey file');
  const file = new File(shareAsync.mock.lastCall[0]);
  expect(file.name).toBe('Draft survey 2027-01-08 Test Carrier.dsurvey');
  expect(readSurveyFile(await file.text())).toEqual(survey);
});
