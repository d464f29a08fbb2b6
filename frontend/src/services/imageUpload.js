import { File } from 'expo-file-system';

/** Returns the FormData part for the JPEG at `uri`, and its size in bytes. */
export async function createImageUpload(uri) {
  return { upload: { uri, name: 'page.jpg', type: 'image/jpeg' }, size: new File(uri).size };
}
