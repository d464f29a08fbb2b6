import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { paginateSections } from './paginate.js';

const PAGE_HEIGHT = 500;
const heading = { height: 30 };
const blockArbitrary = fc.record({ height: fc.integer({ min: 10, max: 200 }) });
const sectionsArbitrary = fc.array(
  fc.record({
    heading: fc.constant(heading),
    blocks: fc.array(blockArbitrary, { minLength: 1, maxLength: 30 }),
  }),
  { minLength: 1 },
);

function assertForAllSections(checkPages) {
  fc.assert(
    fc.property(sectionsArbitrary, (sections) =>
      checkPages(paginateSections(sections, PAGE_HEIGHT), sections),
    ),
    { seed: 1 },
  );
}

test('keeps every block once, in order', () => {
  assertForAllSections((pages, sections) => {
    expect(pages.flat().filter((block) => block !== heading)).toEqual(
      sections.flatMap(({ blocks }) => blocks),
    );
  });
});

test('never overfills a page', () => {
  assertForAllSections((pages) => {
    for (const blocks of pages)
      expect(blocks.reduce((total, { height }) => total + height, 0)).toBeLessThanOrEqual(
        PAGE_HEIGHT,
      );
  });
});

test('never leaves a page empty or ending in a heading', () => {
  assertForAllSections((pages) => {
    for (const blocks of pages) expect([undefined, heading]).not.toContain(blocks.at(-1));
  });
});
