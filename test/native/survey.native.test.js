import { configure as configureNetInfo } from '@react-native-community/netinfo';
import { screen } from '@testing-library/react-native';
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
