import { beforeAll, expect, test } from 'vitest';
import { runExpo } from '../test/exportApp.js';

let config;
let android;
let infoPlist;

beforeAll(() => {
  config = JSON.parse(runExpo(['config', '--type', 'introspect', '--json']));
  ({
    android,
    ios: { infoPlist },
  } = config._internal.modResults);
}, 120_000);

function listPermissions({ isRemoved }) {
  return android.manifest.manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

test('has the same identifier on both platforms', () => {
  expect([config.ios.bundleIdentifier, config.android.package]).toEqual([
    'app.quartermean',
    'app.quartermean',
  ]);
});

test('supports tablets', () => {
  expect(config.ios.supportsTablet).toBe(true);
});

test('supports both orientations', () => {
  expect(infoPlist.UISupportedInterfaceOrientations).toEqual(
    expect.arrayContaining([
      'UIInterfaceOrientationPortrait',
      'UIInterfaceOrientationLandscapeLeft',
    ]),
  );
});

test('explains the camera and the photo library, and asks iOS for nothing else', () => {
  const descriptions = Object.entries(infoPlist).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );
  expect(Object.fromEntries(descriptions)).toEqual({
    NSCameraUsageDescription: expect.stringContaining('hydrostatic tables'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('table photograph'),
  });
});

// expo-image-picker merges in CAMERA, and needs WRITE_EXTERNAL_STORAGE for it before Android 10.
test('declares only the Android permissions in use', () => {
  expect(listPermissions({ isRemoved: false })).toEqual(['INTERNET', 'WRITE_EXTERNAL_STORAGE']);
});

test('blocks the Android permissions that libraries add', () => {
  expect(listPermissions({ isRemoved: true })).toEqual([
    'ACCESS_WIFI_STATE',
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'VIBRATE',
  ]);
});

test('associates .dsurvey files on iOS', () => {
  const [declaration] = infoPlist.UTExportedTypeDeclarations;
  expect(declaration.UTTypeTagSpecification['public.filename-extension']).toEqual(['dsurvey']);
  expect(infoPlist.CFBundleDocumentTypes[0].LSItemContentTypes).toEqual([
    declaration.UTTypeIdentifier,
  ]);
});

test('opens mail attachments on Android', () => {
  const filters = android.manifest.manifest.application[0].activity[0]['intent-filter'];
  expect(filters.flatMap(({ data = [] }) => data.map(({ $ }) => $))).toContainEqual({
    'android:scheme': 'content',
    'android:mimeType': 'application/octet-stream',
  });
});

test('raises the Android storage limit', () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '512',
  });
});

test('includes surveys in iOS backups', () => {
  expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
});
