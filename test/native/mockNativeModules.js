jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-constants', () => ({
  expoConfig: jest.requireActual('../../frontend/app.json').expo,
}));
jest.mock('expo-crypto', () => ({ getRandomValues: (array) => crypto.getRandomValues(array) }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

// expo-file-system is not mocked here: jest-expo backs it with an in-memory file system.
function mockWriteCacheFile(name, text) {
  const { File, Paths } = jest.requireActual('expo-file-system');
  const file = new File(Paths.cache, name);
  file.write(text);
  return file.uri;
}

jest.mock('expo-print', () => ({
  printAsync: jest.fn(),
  printToFileAsync: jest.fn(async ({ html }) => ({ uri: mockWriteCacheFile('random.pdf', html) })),
}));

jest.mock('expo-image-picker', () => {
  const pickImage = async () => ({ canceled: false, assets: [{ uri: 'file:///photo.heic' }] });
  return {
    launchCameraAsync: jest.fn(pickImage),
    launchImageLibraryAsync: jest.fn(pickImage),
    requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  };
});

// Models a 12-megapixel photograph whose JPEG takes 0.2 bytes per pixel at full quality.
jest.mock('expo-image-manipulator', () => {
  function createContext(width) {
    const height = (width * 4) / 3;
    async function saveAsync({ format, compress }) {
      const content = 'x'.repeat(width * height * compress * 0.2);
      return { uri: mockWriteCacheFile(`${width}x${height}.${format}`, content), width, height };
    }
    return {
      resize: (size) => createContext(size.width),
      renderAsync: async () => ({ width, height, saveAsync }),
    };
  }
  return {
    ImageManipulator: { manipulate: () => createContext(3000) },
    SaveFormat: { JPEG: 'jpeg' },
  };
});

beforeEach(() => {
  // React Native's TextInput mock lacks this method.
  jest.requireActual('react-native').TextInput.prototype.setSelection = jest.fn();
  jest.spyOn(console, 'error');
  jest.spyOn(console, 'warn');
});

afterEach(() => {
  expect(console.error).not.toHaveBeenCalled();
  expect(console.warn).not.toHaveBeenCalled();
});
