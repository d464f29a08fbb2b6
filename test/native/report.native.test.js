import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { buildCompleteSurvey } from '../builders.js';
import { flushUpdates, launchOnReport, pressButton, typeText } from './appDriver.js';

async function pickDate(date) {
  await pressButton(/^Date:/);
  if (Platform.OS === 'android') {
    act(() => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date));
    await flushUpdates();
  } else {
    fireEvent(screen.getByTestId('date-time-picker'), 'valueChange', {}, date);
    await pressButton('Done');
  }
}

beforeEach(() => launchOnReport(buildCompleteSurvey()));

test('check 10: the share sheet opens with the PDF under the chosen name', async () => {
  await typeText('File name', 'Gdańsk 1/2');
  await pressButton('Generate PDF');
  await pressButton('Share');

  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect(decodeURI(uri)).toMatch(/^file:.*\/Gdańsk 1-2\.pdf$/);
  expect(mimeType).toBe('application/pdf');
  expect(await new File(uri).text()).toContain('7000.000 t');
});

test('check 10: the paper is A4', async () => {
  await pressButton('Generate PDF');
  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ width: 595, height: 842 }),
  );
});

test('margins are set once: by option on iOS, by CSS on Android', async () => {
  await pressButton('Generate PDF');
  const [{ html, margins }] = printToFileAsync.mock.lastCall;
  expect({ byOption: Boolean(margins), byCss: html.includes('@page') }).toEqual({
    byOption: Platform.OS === 'ios',
    byCss: Platform.OS === 'android',
  });
});

test('a second PDF replaces the first of the same name', async () => {
  await pressButton('Generate PDF');
  await pressButton('Back');
  await typeText('Port', 'Santos');
  await pressButton('Generate PDF');
  await pressButton('Share');
  expect(await new File(shareAsync.mock.lastCall[0]).text()).toContain('Santos');
});

test('a failed PDF can be generated again', async () => {
  printToFileAsync.mockRejectedValueOnce(new Error('No space left on device'));
  await pressButton('Generate PDF');
  await pressButton('Retry');
  expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
});

test('closing the print dialog shows no error', async () => {
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await pressButton('Generate PDF');
  await pressButton('Print');
  expect(screen.queryByTestId('dialog')).toBeNull();
});

test.each([0, 23])('a date picked at %d:30 keeps its local day', async (hour) => {
  await pickDate(new Date(2027, 2, 1, hour, 30));
  expect(screen.getByRole('button', { name: 'Date: 1 Mar 2027' })).toBeOnTheScreen();
});

test('strokes from the signature canvas are drawn in the PDF', async () => {
  await pressButton('Sign: Surveyor');
  const data = JSON.stringify([
    {
      points: [
        { x: 10.2, y: 20 },
        { x: 90, y: 40 },
      ],
    },
  ]);
  fireEvent(screen.UNSAFE_getByType('WebView'), 'message', { nativeEvent: { data } });
  await pressButton('Save signature');
  await pressButton('Generate PDF');
  expect(printToFileAsync.mock.lastCall[0].html).toContain('d="M10 20Q10 20 50 30L90 40"');
});
