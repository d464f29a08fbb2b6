import { getDocumentAsync } from 'expo-document-picker';

const DOWNLOAD_URL_LIFETIME_MS = 60_000;

export async function pickFile() {
  const { canceled, assets } = await getDocumentAsync({ type: '*/*', base64: false });
  return canceled ? null : assets[0].file;
}

export async function shareTextFile({ fileName, text, mimeType }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS);
}

/** Calls `listener(file)` for a file dropped on the page. */
export function subscribeToOpenedFiles(listener) {
  function handleDrag(event) {
    if (!event.dataTransfer.types.includes('Files')) return;
    event.preventDefault();
    if (event.type === 'drop') listener(event.dataTransfer.files[0]);
  }
  const controller = new AbortController();
  window.addEventListener('dragover', handleDrag, { signal: controller.signal });
  window.addEventListener('drop', handleDrag, { signal: controller.signal });
  return () => controller.abort();
}
