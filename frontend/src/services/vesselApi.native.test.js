import NativeFormData from 'react-native/Libraries/Network/FormData';

const IMAGE = { uri: 'file:///cache/page.jpg', name: 'page.jpg', type: 'image/jpeg' };

/** Uploads IMAGE with React Native's FormData and returns the mocked XMLHttpRequest. */
async function uploadImage() {
  const xhr = {
    status: 200,
    responseText: JSON.stringify({ rows: [] }),
    upload: { addEventListener: jest.fn(), removeEventListener: jest.fn() },
    onloadend: null,
    open: jest.fn(),
    setRequestHeader: jest.fn(),
    send: jest.fn(() => xhr.onloadend()),
  };
  globalThis.FormData = NativeFormData;
  globalThis.XMLHttpRequest = jest.fn(() => xhr);
  // axios looks for XMLHttpRequest when it is loaded.
  const { createVesselApi } = jest.requireActual('./vesselApi.js');

  await createVesselApi({ baseUrl: 'http://localhost:4000' }).recogniseTable(IMAGE);
  return xhr;
}

it('uploads the image as a native file part', async () => {
  const [form] = (await uploadImage()).send.mock.lastCall;

  expect(form.getParts()).toMatchObject([{ ...IMAGE, fieldName: 'image' }]);
});

it('leaves Content-Type to the native layer, which adds the multipart boundary', async () => {
  const { setRequestHeader } = await uploadImage();

  expect(setRequestHeader.mock.calls.map(([name]) => name)).toEqual(['Accept']);
});

it('sets a 15 s timeout', async () => {
  expect((await uploadImage()).timeout).toBe(15_000);
});
