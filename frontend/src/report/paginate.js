/*
 * The report is paginated here rather than by the print engine, because WebKit repeats neither a
 * table header nor a fixed element, and every page must name the ship.
 *
 * A block is `{ content, height }` and is never split. A section is `{ heading?, blocks }`, where
 * `heading` is a block that is repeated on each page that the section reaches.
 */

/** A section starts on a new page unless this many of its blocks fit under its heading. */
const MIN_LEADING_BLOCKS = 3;

const sumHeights = (blocks) => blocks.reduce((total, { height }) => total + height, 0);

/** Returns the blocks of each page. */
export function paginateSections(sections, pageHeight) {
  const pages = [[]];
  const fitsOnPage = (blocks) => sumHeights([...pages.at(-1), ...blocks]) <= pageHeight;

  for (const { heading, blocks } of sections) {
    const headingBlocks = heading ? [heading] : [];
    if (!fitsOnPage([...headingBlocks, ...blocks.slice(0, MIN_LEADING_BLOCKS)])) pages.push([]);
    pages.at(-1).push(...headingBlocks);
    for (const block of blocks) {
      if (!fitsOnPage([block])) pages.push([...headingBlocks]);
      pages.at(-1).push(block);
    }
  }
  return pages;
}
