export async function createImageUpload(uri) {
  const blob = await (await fetch(uri)).blob();
  return { upload: blob, size: blob.size };
}
