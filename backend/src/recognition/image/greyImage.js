/** @typedef {{ data: Uint8Array, width: number, height: number }} GreyImage one byte per pixel */

export const WHITE = 255;

export function createBlankImage(width, height) {
  return { data: new Uint8Array(width * height).fill(WHITE), width, height };
}

/** Bilinear interpolation, with pixel centres at integer coordinates. White outside the image. */
export function samplePixel({ data, width, height }, x, y) {
  if (!(x >= 0 && y >= 0 && x < width - 1 && y < height - 1)) return WHITE;
  const left = Math.floor(x);
  const top = Math.floor(y);
  const index = top * width + left;
  const upper = data[index] + (data[index + 1] - data[index]) * (x - left);
  const lower = data[index + width] + (data[index + width + 1] - data[index + width]) * (x - left);
  return upper + (lower - upper) * (y - top);
}

/** Renders a rectangle in the page coordinates of `page` as a `width` × `height` image. */
export function renderRectangle(
  { image, toImagePoint },
  { left, right, top, bottom },
  width,
  height,
) {
  const result = createBlankImage(width, height);
  for (let column = 0; column < width; column += 1) {
    const x = left + ((column + 0.5) * (right - left)) / width;
    const start = toImagePoint(x, top);
    const end = toImagePoint(x, bottom);
    for (let row = 0; row < height; row += 1) {
      const fraction = (row + 0.5) / height;
      result.data[row * width + column] = samplePixel(
        image,
        start.x + (end.x - start.x) * fraction,
        start.y + (end.y - start.y) * fraction,
      );
    }
  }
  return result;
}
