/** Wraps `readRegions(page, regions, view)` so that it reads each region once for each view. */
export function cacheReadings(readRegions) {
  const cachesByPage = new WeakMap();

  return async (page, regions, view = {}) => {
    if (!cachesByPage.has(page)) cachesByPage.set(page, new Map());
    const cache = cachesByPage.get(page);
    const getKey = ({ left, right, y }) => JSON.stringify([left, right, y, view]);

    const unreadRegions = regions.filter((region) => !cache.has(getKey(region)));
    const readings = await readRegions(page, unreadRegions, view);
    unreadRegions.forEach((region, index) => cache.set(getKey(region), readings[index]));
    return regions.map((region) => cache.get(getKey(region)));
  };
}
