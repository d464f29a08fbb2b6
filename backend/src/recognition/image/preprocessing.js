import { InputError } from '@quartermean/core';
import sharp from 'sharp';
import { createBlankImage, WHITE } from './greyImage.js';

const MAX_SIDE_PX = 2400;
/** Wider than any stroke, so that each tile holds paper, and narrow enough to follow a shadow. */
const PAPER_TILE_PX = 12;
/** Black areas are mostly sensor noise, which a division by their brightness would amplify. */
const MIN_PAPER_BRIGHTNESS = 16;

// The operation cache would keep decoded photographs in memory after their requests.
sharp.cache(false);

function createPipeline({ data, width, height }) {
  return sharp(data, { raw: { width, height, channels: 1 } });
}

async function renderGreyImage(pipeline) {
  const { data, info } = await pipeline.greyscale().raw().toBuffer({ resolveWithObject: true });
  return { data: new Uint8Array(data), width: info.width, height: info.height };
}

/** Applies the EXIF orientation, converts to grey and limits the size. */
export async function decodeImage(imageBuffer) {
  try {
    return await renderGreyImage(
      sharp(imageBuffer, { autoOrient: true, failOn: 'error' })
        .flatten({ background: 'white' })
        .resize(MAX_SIDE_PX, MAX_SIDE_PX, { fit: 'inside', withoutEnlargement: true }),
    );
  } catch (cause) {
    throw new InputError('The picture is damaged and cannot be read.', { cause });
  }
}

export function resizeImage(image, width, height, kernel = 'lanczos3') {
  return renderGreyImage(createPipeline(image).resize(width, height, { fit: 'fill', kernel }));
}

/** Rotates clockwise by a multiple of 90 `degrees`. */
export function rotateImage(image, degrees) {
  return renderGreyImage(createPipeline(image).rotate(degrees));
}

/** Returns the brightness that the paper has at each pixel: the local maximum, smoothed. */
async function estimatePaperBrightness(image) {
  const samplesPerTile = 3;
  const width = Math.ceil(image.width / PAPER_TILE_PX);
  const height = Math.ceil(image.height / PAPER_TILE_PX);
  const samples = await resizeImage(
    image,
    width * samplesPerTile,
    height * samplesPerTile,
    'linear',
  );

  const data = new Uint8Array(width * height).fill(MIN_PAPER_BRIGHTNESS);
  for (let y = 0; y < samples.height; y += 1) {
    for (let x = 0; x < samples.width; x += 1) {
      const index = Math.floor(y / samplesPerTile) * width + Math.floor(x / samplesPerTile);
      data[index] = Math.max(data[index], samples.data[y * samples.width + x]);
    }
  }
  return resizeImage({ data, width, height }, image.width, image.height, 'linear');
}

/** Removes shadows and dim light by dividing each pixel by the local paper brightness. */
export async function flattenLighting(image) {
  const paper = await estimatePaperBrightness(image);
  const result = createBlankImage(image.width, image.height);
  for (let index = 0; index < result.data.length; index += 1) {
    result.data[index] = Math.min(WHITE, (WHITE * image.data[index]) / paper.data[index]);
  }
  return result;
}
