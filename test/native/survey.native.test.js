import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure as configureNetInfo } from '@react-native-community/netinfo';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform, TextInput } from 'react-native';
import { buildReading, buildVessel } from '../builders.js';
import { createFakeVesselApi } from '../fakeVesselApi.js';
import publishedCases from '../fixtures/published-surveys.json';
import { enterReading, launchApp, pressButton, typeText } from './appDriver.js';

const [initialCase, loadedCase] = publishedCases;

async function startSurvey(vessel = buildVessel()) {
  await launchApp({ vesselApi: createFakeVesselApi({ vessels: [vessel] }) });
  await pressButton('New survey');
  await typeText('IMO number', vessel.imo);
  await pressButton('Use this vessel');
}

test('an IMO number leads to the cargo figure of the real loading', async () => {
  await startSurvey(buildVessel(initialCase.vessel));
  await enterReading(initialCase.reading);
  await pressButton('Final survey');
  await enterReading(loadedCase.reading);
  await pressButton('Sheets');
  expect(screen.getByTestId('cargo-figure')).toHaveTextContent(/^88759\.743 t\s*loaded$/);
});

test('a reading survives a restart', async () => {
  await startSurvey();
  await enterReading(buildReading({ fwd: '5,5' }));
  screen.unmount();

  await launchApp();
  await pressButton(/^IMO 1000019/);
  await pressButton('Sheets');
  expect(screen.getByTestId('line-net-displacement')).toHaveTextContent(/11000\.000/);
});

test('surveys return after AsyncStorage resets its database, which only Android does', async () => {
  await startSurvey();
  screen.unmount();
  await AsyncStorage.clear();

  await launchApp();
  expect(screen.queryAllByTestId('survey-row')).toHaveLength(Platform.OS === 'android' ? 1 : 0);
});

test('a deleted survey does not return after a database reset', async () => {
  await startSurvey();
  await pressButton('Back');
  await pressButton('Delete survey of Test Carrier');
  await pressButton('Delete');
  screen.unmount();
  await AsyncStorage.clear();

  await launchApp();
  expect(screen.getByText('No surveys yet')).toBeOnTheScreen();
});

test('focusing a number selects it, so that typing replaces it', async () => {
  await startSurvey();
  fireEvent(screen.getByLabelText('Ballast'), 'focus');
  expect(TextInput.prototype.setSelection).toHaveBeenLastCalledWith(0, 1);
});

test('a draft field has a decimal pad whose Next key keeps the keyboard open', async () => {
  await startSurvey();
  expect(screen.getByLabelText('Forward port').props).toMatchObject({
    inputMode: 'decimal',
    returnKeyType: 'next',
    submitBehavior: 'submit',
  });
});

test('the last deductible has a Done key', async () => {
  await startSurvey();
  expect(screen.getByLabelText('Lubricating oil')).toHaveProp('returnKeyType', 'done');
});

test('NetInfo never polls a third-party URL', async () => {
  await startSurvey();
  expect(configureNetInfo.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
