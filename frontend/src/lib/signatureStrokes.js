const PADDING = 6;

/** Converts the point groups of either signature pad to a stored signature, or null if empty. */
export function convertPadData(pointGroups) {
  const strokes = pointGroups
    .map(({ points }) => points.map(({ x, y }) => [Math.round(x), Math.round(y)]))
    .filter((stroke) => stroke.length > 0);
  return strokes.length > 0 ? { strokes } : null;
}

/** Curves through the midpoints of successive points. A single point is drawn as a dot. */
function createStrokePath(stroke) {
  const curves = stroke.slice(1).map(([x, y], index) => {
    const [previousX, previousY] = stroke[index];
    return `Q${previousX} ${previousY} ${(previousX + x) / 2} ${(previousY + y) / 2}`;
  });
  return `M${stroke[0].join(' ')}${curves.join('')}L${stroke.at(-1).join(' ')}`;
}

/** Returns the SVG `viewBox`, `path` and `strokeWidth` that draw a signature cropped to its ink. */
export function createSignatureDrawing({ strokes }) {
  const points = strokes.flat();
  const [[left, width], [top, height]] = [0, 1].map((axis) => {
    const values = points.map((point) => point[axis]);
    const min = Math.min(...values) - PADDING;
    return [min, Math.max(...values) + PADDING - min];
  });
  return {
    viewBox: `${left} ${top} ${width} ${height}`,
    path: strokes.map(createStrokePath).join(''),
    strokeWidth: Math.max(width / 160, height / 50),
  };
}
