import { logoSchema } from '@quartermean/core';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { createImageUpload } from './imageUpload';

const PICKER_OPTIONS = { mediaTypes: ['images'], quality: 1 };
const MAX_PAGE_SIZE = { width: 2400, height: 2400 };
const MAX_UPLOAD_BYTES = 550_000;
const JPEG_QUALITIES = [0.85, 0.7, 0.55, 0.4, 0.3];

/** Small enough that even an incompressible PNG stays under LIMITS.logoLength. */
const MAX_LOGO_SIZE = { width: 450, height: 150 };

async function renderWithin(uri, maxSize) {
  const image = await ImageManipulator.manipulate(uri).renderAsync();
  const scale = Math.min(maxSize.width / image.width, maxSize.height / image.height);
  if (scale >= 1) return image;
  const width = Math.max(1, Math.floor(image.width * scale));
  return ImageManipulator.manipulate(image).resize({ width }).renderAsync();
}

export async function requestCameraPermission() {
  return (await requestCameraPermissionsAsync()).granted;
}

/** `source` is 'camera' or 'gallery'. Resolves to the image's URI, or to null if the user cancels. */
export async function pickImage(source) {
  const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const { canceled, assets } = await launchPicker(PICKER_OPTIONS);
  return canceled ? null : assets[0].uri;
}

/** Shrinks a page and re-encodes it as JPEG, which also converts HEIC and removes location tags. */
export async function preparePagePhoto(sourceUri) {
  const image = await renderWithin(sourceUri, MAX_PAGE_SIZE);
  let photo;
  for (const compress of JPEG_QUALITIES) {
    const { uri, width, height } = await image.saveAsync({ format: SaveFormat.JPEG, compress });
    photo = { uri, width, height, ...(await createImageUpload(uri)) };
    if (photo.size <= MAX_UPLOAD_BYTES) break;
  }
  return photo;
}

/** Resolves to `{ uri, width, height }` of `photo` turned clockwise by `degrees`. */
export async function rotatePhoto(photo, degrees) {
  if (degrees === 0) return photo;
  const image = await ImageManipulator.manipulate(photo.uri).rotate(degrees).renderAsync();
  return image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITIES[0] });
}

export async function prepareLogo(sourceUri) {
  const image = await renderWithin(sourceUri, MAX_LOGO_SIZE);
  const { base64 } = await image.saveAsync({ format: SaveFormat.PNG, base64: true });
  return logoSchema.parse({ pngBase64: base64 });
}
