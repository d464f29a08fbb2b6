const MESH_SPACING_PX = 48;
/** More than the number of mesh nodes across any page, so that node keys are unique. */
const KEY_STRIDE = 4096;

/** Speeds up a smooth mapping `(x, y) => ({ x, y })` by interpolating between cached nodes. */
export function createMeshLookup(mapPoint) {
  const nodesByKey = new Map();

  function getNode(column, row) {
    const key = row * KEY_STRIDE + column;
    let node = nodesByKey.get(key);
    if (!node) {
      node = mapPoint(column * MESH_SPACING_PX, row * MESH_SPACING_PX);
      nodesByKey.set(key, node);
    }
    return node;
  }

  return (x, y) => {
    const column = Math.floor(x / MESH_SPACING_PX);
    const row = Math.floor(y / MESH_SPACING_PX);
    const fractionX = x / MESH_SPACING_PX - column;
    return interpolatePoint(
      interpolatePoint(getNode(column, row), getNode(column + 1, row), fractionX),
      interpolatePoint(getNode(column, row + 1), getNode(column + 1, row + 1), fractionX),
      y / MESH_SPACING_PX - row,
    );
  };
}

function interpolatePoint(from, to, fraction) {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}
