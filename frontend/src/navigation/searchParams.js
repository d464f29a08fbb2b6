/** Returns the parameters with which the VesselSearch screen shows `vessel`. */
export function getSearchParams({ id, imo }) {
  return imo ? { imo } : { vesselId: id };
}
