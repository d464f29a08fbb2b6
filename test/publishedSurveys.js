import { readFileSync } from 'node:fs';
import { buildSurvey, buildVessel } from './builders.js';

export function readFixture(fileName) {
  return readFileSync(new URL(`./fixtures/${fileName}`, import.meta.url), 'utf8');
}

/** Readings worked by other people. Each case names its `source`. */
export const PUBLISHED_CASES = JSON.parse(readFixture('published-surveys.json'));

export function getPublishedCase(caseId) {
  return PUBLISHED_CASES.find(({ id }) => id === caseId);
}

/** The real loading of a post-Panamax: 88,759.743 t. */
export function buildRealLoading(overrides) {
  const { vessel, reading } = getPublishedCase('post-panamax-initial');
  return buildSurvey({
    vessel: buildVessel(vessel),
    initial: reading,
    final: getPublishedCase('post-panamax-loaded').reading,
    ...overrides,
  });
}
