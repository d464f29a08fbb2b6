/**
 * Size limit of a vessel as JSON. It admits 5,000 rows with 30 tank tables of 2,000 soundings by
 * 12 trims (about 6.5 MB), and leaves 2 MB of a 10 MB survey file for the rest of the survey.
 */
export const MAX_VESSEL_BYTES = 8_000_000;
