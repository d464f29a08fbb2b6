import { HYDRO_COLUMN_NAMES, roundToDecimals } from '@quartermean/core';

/** In digit heights. */
const PADDING = 0.9;
const FRACTION_DECIMALS = 4;

/** Returns the rectangle around `cells`, in fractions of the upright picture. */
function calculateBox({ image, toImagePoint, digitHeight }, cells) {
  const padding = PADDING * digitHeight;
  const corners = cells.flatMap(({ left, right, y }) =>
    [left - padding, right + padding].flatMap((x) => [
      toImagePoint(x, y - padding),
      toImagePoint(x, y + padding),
    ]),
  );
  const measureExtent = (coordinates, size) => {
    const toFraction = (coordinate) =>
      roundToDecimals(Math.min(Math.max(coordinate / size, 0), 1), FRACTION_DECIMALS);
    const start = toFraction(Math.min(...coordinates));
    return [
      start,
      roundToDecimals(toFraction(Math.max(...coordinates)) - start, FRACTION_DECIMALS),
    ];
  };
  const [x, width] = measureExtent(
    corners.map((corner) => corner.x),
    image.width,
  );
  const [y, height] = measureExtent(
    corners.map((corner) => corner.y),
    image.height,
  );
  return { x, y, width, height };
}

/** Returns the `box` of a row of grid `cells`, and the box of each chosen cell by column name. */
export function locateRow(page, cells, columnChoice) {
  const entries = HYDRO_COLUMN_NAMES.map((name) => [
    name,
    calculateBox(page, [cells[columnChoice[name]]]),
  ]);
  return { box: calculateBox(page, cells), cellBoxes: Object.fromEntries(entries) };
}
