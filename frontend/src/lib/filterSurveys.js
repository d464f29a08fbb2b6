import { memoizeByIdentity } from '@quartermean/core';

function normaliseText(text) {
  return text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
}

const getSearchText = memoizeByIdentity(({ vesselName, imo, port }) =>
  normaliseText(`${vesselName} ${imo ? `imo${imo}` : ''} ${port}`),
);

const getSortKey = memoizeByIdentity(({ date, createdAt }) => `${date} ${createdAt}`);

/** Returns the summaries that match every word of `query`, ignoring case and accents, newest first. */
export function filterSurveys(summaries, query) {
  const words = normaliseText(query).split(/\s+/).filter(Boolean);
  return summaries
    .filter((summary) => words.every((word) => getSearchText(summary).includes(word)))
    .sort((first, second) => (getSortKey(first) < getSortKey(second) ? 1 : -1));
}
