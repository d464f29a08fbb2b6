import { resizeImage } from '../image/preprocessing.js';

/** The model's input sides are multiples of its stride. */
const MODEL_STRIDE_PX = 32;
/** Enough to separate 72 lines on a page. The area bounds the model's memory use. */
const MAX_INPUT_SIDE_PX = 1120;
const MAX_INPUT_PIXEL_COUNT = 950_000;
const MIN_PIXEL_PROBABILITY = 0.3;
const MIN_MEAN_PROBABILITY = 0.5;
const MIN_PIXEL_COUNT = 8;
/** In box thicknesses. */
const MIN_PART_LENGTH = 5;

/** Returns the indexes of the text pixels connected to `startIndex`, and marks them visited. */
function collectComponent({ probabilities, width }, startIndex, visited) {
  const indexes = [startIndex];
  visited[startIndex] = 1;
  const visitPixel = (index) => {
    if (probabilities[index] > MIN_PIXEL_PROBABILITY && !visited[index]) {
      visited[index] = 1;
      indexes.push(index);
    }
  };
  for (const index of indexes) {
    if (index % width > 0) visitPixel(index - 1);
    if (index % width < width - 1) visitPixel(index + 1);
    visitPixel(index - width);
    visitPixel(index + width);
  }
  return indexes;
}

/** Fits the rotated rectangle that has the same second moments as `points`. */
function fitBox(points, pixelSize) {
  const average = (getValue) =>
    points.reduce((sum, point) => sum + getValue(point), 0) / points.length;
  const x = average((point) => point.x);
  const y = average((point) => point.y);
  const varianceX = average((point) => (point.x - x) ** 2);
  const varianceY = average((point) => (point.y - y) ** 2);
  const covariance = average((point) => (point.x - x) * (point.y - y));
  const spread = Math.hypot((varianceX - varianceY) / 2, covariance);
  // A uniform distribution of length L has a variance of L² / 12.
  const toLength = (variance) => Math.sqrt(12 * variance + pixelSize ** 2);
  return {
    x,
    y,
    length: toLength((varianceX + varianceY) / 2 + spread),
    thickness: toLength((varianceX + varianceY) / 2 - spread),
    angle: Math.atan2(2 * covariance, varianceX - varianceY) / 2,
  };
}

/** Returns the centres of equal parts of `box` from left to right, which follow a curved line. */
function traceCentreLine(points, box) {
  const partCount = Math.max(1, Math.floor(box.length / box.thickness / MIN_PART_LENGTH));
  const parts = Array.from({ length: partCount }, () => []);
  for (const point of points) {
    const index = Math.floor(((point.x - box.x) / box.length + 0.5) * partCount);
    parts[Math.min(Math.max(index, 0), partCount - 1)].push(point);
  }
  return parts
    .filter((part) => part.length > 0)
    .map((part) => {
      const { x, y } = fitBox(part, 0);
      return { x, y };
    });
}

/**
 * Finds the words in `image`. The model marks the core of each word, so a box is thinner than its
 * text.
 *
 * @returns {Promise<{ x: number, y: number, length: number, thickness: number, angle: number,
 *   centreLine: { x: number, y: number }[] }[]>}
 *   centre and size in pixels of `image`; `angle` of the long side in radians, clockwise
 */
export async function detectTextBoxes(image, runModel) {
  const scale = Math.min(
    MAX_INPUT_SIDE_PX / Math.max(image.width, image.height),
    Math.sqrt(MAX_INPUT_PIXEL_COUNT / (image.width * image.height)),
  );
  const [width, height] = [image.width, image.height].map(
    (side) => Math.max(1, Math.round((side * scale) / MODEL_STRIDE_PX)) * MODEL_STRIDE_PX,
  );
  const { data: probabilities } = await runModel([await resizeImage(image, width, height)]);

  const visited = new Uint8Array(probabilities.length);
  const boxes = [];
  for (let startIndex = 0; startIndex < probabilities.length; startIndex += 1) {
    if (probabilities[startIndex] <= MIN_PIXEL_PROBABILITY || visited[startIndex]) continue;
    const indexes = collectComponent({ probabilities, width }, startIndex, visited);
    const total = indexes.reduce((sum, index) => sum + probabilities[index], 0);
    if (indexes.length < MIN_PIXEL_COUNT || total / indexes.length < MIN_MEAN_PROBABILITY) continue;
    const points = indexes.map((index) => ({
      x: (((index % width) + 0.5) * image.width) / width - 0.5,
      y: ((Math.floor(index / width) + 0.5) * image.height) / height - 0.5,
    }));
    const box = fitBox(points, 1 / scale);
    boxes.push({ ...box, centreLine: traceCentreLine(points, box) });
  }
  return boxes;
}
