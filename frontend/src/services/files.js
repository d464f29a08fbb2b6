import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';

/** File.text() throws on iOS at a byte that is not UTF-8, such as the ³ in a CSV saved by Excel. */
function openFile(uri) {
  const file = new File(uri);
  return {
    get size() {
      return file.size;
    },
    text: async () => new TextDecoder().decode(await file.bytes()),
  };
}

/** Resolves to a file with `size` and `text()`, or to null if the user cancels. */
export async function pickFile() {
  // The picker filters by MIME type only, which mail apps do not preserve for custom extensions.
  const { canceled, assets } = await getDocumentAsync({ type: '*/*' });
  return canceled ? null : openFile(assets[0].uri);
}

export async function shareTextFile({ fileName, text, mimeType }) {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
}

/** Calls `listener(file)` for a file that another app opens, at cold or warm start. */
export function subscribeToOpenedFiles(listener) {
  function handleUrl(url) {
    if (/^(content|file):/.test(url ?? '')) listener(openFile(url));
  }
  Linking.getInitialURL().then(handleUrl);
  const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
  return () => subscription.remove();
}
