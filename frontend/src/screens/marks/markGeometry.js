/** Used to scale the sketch until the LBP is entered. */
const PLACEHOLDER_LBP = 150;

/** Aft marks lie up to about 6% of the LBP from the perpendicular. */
const SLIDER_SHARE_OF_LBP = 0.08;

export const STATION_POSITIONS = { aft: 0, mid: 0.5, fwd: 1 };

/** +1 if a positive distance moves the mark toward the bow, which is drawn to the right. */
export function getForwardSign(station) {
  return station.positive === 'forward' ? 1 : -1;
}

export function getSketchLength(lbp) {
  return lbp ?? PLACEHOLDER_LBP;
}

/** Metres that the slider covers on each side of the reference. */
export function getSliderLimit(lbp) {
  return Math.ceil(getSketchLength(lbp) * SLIDER_SHARE_OF_LBP);
}
