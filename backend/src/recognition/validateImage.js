import { HttpError } from '../HttpError.js';

const MAX_MEGAPIXELS = 50;
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];

/** Reads only the file header, so a rejected upload never waits in the queue. */
export async function validateImage(imageBuffer) {
  // Imported on demand, so that the server starts even if sharp's native binary cannot load.
  const { default: sharp } = await import('sharp');

  let metadata = null;
  try {
    metadata = await sharp(imageBuffer, { limitInputPixels: false }).metadata();
  } catch {
    // sharp throws for every buffer that is not an image, which the next check reports.
  }
  if (!ACCEPTED_FORMATS.includes(metadata?.format)) {
    throw new HttpError(415, 'The file is not a JPEG, PNG or WebP picture.', { field: 'image' });
  }
  if (metadata.width * metadata.height > MAX_MEGAPIXELS * 1e6) {
    throw new HttpError(413, `The picture is larger than ${MAX_MEGAPIXELS} megapixels.`, {
      field: 'image',
    });
  }
}
