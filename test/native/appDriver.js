import { DRAFT_INPUTS, writeSurveyFile } from '@quartermean/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { Dimensions, Linking } from 'react-native';
import { App } from '../../frontend/src/App.js';
import { createDeviceServices } from '../../frontend/src/services/deviceServices.js';
import { createFakeVesselApi } from '../fakeVesselApi.js';

beforeEach(async () => {
  jest.useFakeTimers();
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  await AsyncStorage.clear();
  Paths.document.list().forEach((entry) => entry.delete());
});

/** Runs pending promises and the timers of the next second. */
export async function flushUpdates() {
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

/** Renders the whole app on the real device services, over mocked native modules. */
export async function launchApp({ vesselApi = createFakeVesselApi(), initialUrl = null } = {}) {
  Linking.getInitialURL.mockResolvedValue(initialUrl);
  render(<App services={{ ...createDeviceServices(), vesselApi }} />, {
    createNodeMock: () => ({ injectJavaScript: jest.fn() }),
  });
  await flushUpdates();
  await flushUpdates();
}

export function writeSurveyToCache(survey) {
  const file = new File(Paths.cache, 'attachment');
  file.write(writeSurveyFile(survey));
  return file.uri;
}

export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export const pressButton = (name) => pressControl('button', name);

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), String(text));
  await flushUpdates();
}

export async function enterReading(reading) {
  for (const { field, label } of DRAFT_INPUTS) await typeText(label, reading[field]);
  await typeText('Dock density', reading.dockDensity);
  for (const { name, tonnes } of reading.deductibles) await typeText(name, tonnes);
}

/** Opens the Report screen of `survey` with the network off. */
export async function launchOnReport(survey) {
  const vesselApi = createFakeVesselApi();
  vesselApi.setAvailable(false);
  await launchApp({ vesselApi, initialUrl: writeSurveyToCache(survey) });
  await pressButton('Report');
}

export async function launchOnNewVessel(options) {
  await launchApp(options);
  await pressButton('New survey');
  await pressButton('Add vessel without an IMO number');
}
