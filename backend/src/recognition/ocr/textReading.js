import { renderRectangle } from '../image/greyImage.js';
import { decodeAlternatives, decodeGreedily, projectFrame } from './ctc.js';

const MODEL_HEIGHT_PX = 48;
const FRAME_WIDTH_PX = 8;
const MAX_CROP_WIDTH_PX = 1600;
/** Total crop width of one inference. Larger batches overflow the processor's cache. */
const MAX_BATCH_WIDTH_PX = 900;
/** Stretching faint print to full contrast amplifies its noise, and the model then reads it worse. */
const MAX_CONTRAST_GAIN = 1.3;
const CROP_PAPER_BRIGHTNESS = 215;

/**
 * How a region is presented to the model. `height` and `margin` are in digit heights, and `stretch`
 * scales the width, to which the inference time is proportional.
 */
const DEFAULT_VIEW = { height: 2, margin: 0.2, stretch: 0.9, isUpsideDown: false };

function calculateCropWidth({ left, right }, digitHeight, view) {
  const length = (right - left) / digitHeight + 2 * view.margin;
  const width = (length / view.height) * MODEL_HEIGHT_PX * view.stretch;
  return Math.min(Math.max(width, MODEL_HEIGHT_PX / 2), MAX_CROP_WIDTH_PX);
}

/** Renders `region` at `contentWidth`, padded with paper to `width`. */
function renderCrop(page, region, view, contentWidth, width) {
  const { digitHeight, inkBrightness, paperBrightness } = page;
  const left = region.left - view.margin * digitHeight;
  const right = region.right + view.margin * digitHeight;
  const pixelSize = (right - left) / contentWidth;
  const halfHeight = (view.height * digitHeight) / 2;
  const rectangle = {
    left,
    right: left + width * pixelSize,
    top: region.y - halfHeight,
    bottom: region.y + halfHeight,
  };
  const { data } = renderRectangle(page, rectangle, width, MODEL_HEIGHT_PX);

  const firstColumn = ((region.minLeft ?? left) - left) / pixelSize;
  const endColumn = Math.min(((region.maxRight ?? right) - left) / pixelSize, contentWidth);
  const gain = Math.min(
    MAX_CONTRAST_GAIN,
    CROP_PAPER_BRIGHTNESS / Math.max(paperBrightness - inkBrightness, 1),
  );
  const pixels = new Uint8ClampedArray(data.length);
  for (let index = 0; index < data.length; index += 1) {
    const column = index % width;
    const isVisible = column >= firstColumn && column < endColumn;
    pixels[index] =
      CROP_PAPER_BRIGHTNESS + (isVisible ? (data[index] - paperBrightness) * gain : 0);
  }
  if (view.isUpsideDown) pixels.reverse();
  return { data: pixels, width, height: MODEL_HEIGHT_PX };
}

/** Groups crops of similar width, because each batch is padded to its widest crop. */
function groupIntoBatches(crops) {
  const batches = [];
  for (const crop of crops.toSorted((first, second) => first.width - second.width)) {
    const batch = batches.at(-1);
    const hasRoom = batch && (batch.length + 1) * crop.width <= MAX_BATCH_WIDTH_PX;
    if (hasRoom && crop.width < 2 * batch[0].width) batch.push(crop);
    else batches.push([crop]);
  }
  return batches;
}

function decodeOutput({ data, dims }, cropIndex, alphabet) {
  const [, frameCount, classCount] = dims;
  const frames = Array.from({ length: frameCount }, (_, frameIndex) => {
    const start = (cropIndex * frameCount + frameIndex) * classCount;
    return projectFrame(data.subarray(start, start + classCount), alphabet);
  });
  let alternatives;
  return {
    text: decodeGreedily(frames, alphabet).trim(),
    getAlternatives: () => (alternatives ??= decodeAlternatives(frames, alphabet)),
  };
}

/**
 * Reads one line of text in each of `regions`: `{ left, right, y }` in page coordinates, with
 * optional limits `minLeft` and `maxRight` that hide rules and neighbouring cells.
 *
 * @returns {Promise<{ text: string, getAlternatives: Function }[]>} in the order of `regions`
 */
export async function readRegions(page, regions, { runModel, alphabet, view: viewOverrides }) {
  const view = { ...DEFAULT_VIEW, ...viewOverrides };
  const crops = regions.map((region, index) => ({
    region,
    index,
    width: calculateCropWidth(region, page.digitHeight, view),
  }));

  const readings = new Array(regions.length);
  for (const batch of groupIntoBatches(crops)) {
    const batchWidth = Math.ceil(batch.at(-1).width / FRAME_WIDTH_PX) * FRAME_WIDTH_PX;
    const output = await runModel(
      batch.map(({ region, width }) => renderCrop(page, region, view, width, batchWidth)),
    );
    batch.forEach(({ index }, cropIndex) => {
      readings[index] = decodeOutput(output, cropIndex, alphabet);
    });
  }
  return readings;
}
