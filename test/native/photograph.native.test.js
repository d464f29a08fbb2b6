import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { createFakeVesselApi } from '../fakeVesselApi.js';
import { launchOnNewVessel, pressButton, pressControl } from './appDriver.js';

async function takePhoto(vesselApi) {
  await launchOnNewVessel({ vesselApi });
  await pressButton(/Hydrostatic table/);
  await pressButton('Photograph');
  AsyncStorage.setItem.mockClear();
  await pressButton('Take photo');
}

test('check 12: three recognised rows are highlighted, and nothing is written', async () => {
  await takePhoto();
  expect(screen.getAllByTestId('table-row-info')).toHaveLength(3);
  expect(AsyncStorage.setItem).not.toHaveBeenCalled();
});

test('check 12: Confirm adds the rows to the table', async () => {
  await takePhoto();
  await pressControl('checkbox', /the LCF is/);
  await pressButton('Confirm');
  expect(screen.getByText('3 rows added')).toBeOnTheScreen();
});

test('the upload is a shrunk JPEG of about 500 KB', async () => {
  const vesselApi = createFakeVesselApi();
  jest.spyOn(vesselApi, 'recogniseTable');
  await takePhoto(vesselApi);
  const [upload] = vesselApi.recogniseTable.mock.lastCall;
  expect(upload).toEqual({
    uri: expect.stringMatching(/1800x2400\.jpeg$/),
    name: 'page.jpg',
    type: 'image/jpeg',
  });
  expect(new File(upload.uri).size).toBeLessThan(550_000);
});

test('a refused camera offers the gallery and manual entry', async () => {
  requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await takePhoto();
  expect(launchCameraAsync).not.toHaveBeenCalled();
  expect(screen.getByRole('button', { name: 'Choose from gallery' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Enter rows manually' })).toBeOnTheScreen();
});

test('an empty recognition shows the failure text', async () => {
  await takePhoto(createFakeVesselApi({ recognisedRows: [] }));
  expect(screen.getByText('Table not recognised – enter rows manually')).toBeOnTheScreen();
});
