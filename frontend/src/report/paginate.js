/*
 * The report is paginated here rather than by the print engine, because WebKit repeats neither a
 * table header nor a fixed element, and every page must name the ship.
 *
 * A block is `{ content, height }` and is never split. A section is `{ heading?, blocks }`, where
 * `heading` is a block that is repeated on each page that the section reaches.
 */

/** A section is split only if at least this much of it, in pixels, fits on the current page. */
const MIN_SPLIT_HEIGHT = 50;

const sumHeights = (blocks) => blocks.reduce((total, { height }) => total + height, 0);

/** Returns the blocks of each page. */
export function paginateSections(sections, pageHeight) {
  const pages = [[]];
  const getFreeHeight = () => pageHeight - sumHeights(pages.at(-1));

  for (const { heading, blocks } of sections) {
    const headingBlocks = heading ? [heading] : [];
    const leadingHeight = Math.max(
      blocks[0].height,
      Math.min(MIN_SPLIT_HEIGHT, sumHeights(blocks)),
    );
    if (sumHeights(headingBlocks) + leadingHeight > getFreeHeight()) pages.push([]);
    pages.at(-1).push(...headingBlocks);
    for (const block of blocks) {
      if (block.height > getFreeHeight()) pages.push([...headingBlocks]);
      pages.at(-1).push(block);
    }
  }
  return pages;
}
