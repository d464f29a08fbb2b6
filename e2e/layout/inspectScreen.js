import axe from 'axe-core';
import { expect } from '../support/fixtures.js';

/** Runs in the page. Returns the text of each element that is cut off, off screen or a wrapped figure. */
function findClippedText() {
  function isInHorizontalScroller(element) {
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      if (getComputedStyle(parent).overflowX === 'auto') return true;
    }
    return false;
  }

  function isClipped(element) {
    const { left, right, height } = element.getBoundingClientRect();
    const isOffScreen = (left < 0 || right > innerWidth + 1) && !isInHorizontalScroller(element);
    const isFigure = /^[−+]?[\d.]+( t)?$/.test(element.textContent);
    const isWrapped =
      isFigure &&
      height > 1.5 * parseFloat(getComputedStyle(element).lineHeight) &&
      getComputedStyle(element).whiteSpace !== 'nowrap';
    return element.scrollWidth > element.clientWidth + 1 || isOffScreen || isWrapped;
  }

  // The title bar shortens a long vessel name with an ellipsis by design.
  return [...document.querySelectorAll('div[dir], h1, h2, input[inputmode=decimal]')]
    .filter(
      (element) => element.checkVisibility() && element.dataset.testid !== 'title-bar-subtitle',
    )
    .filter(isClipped)
    .map((element) => element.value || element.textContent);
}

async function findSeriousViolations(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    window.axe.run({ iframes: false, resultTypes: ['violations'] }),
  );
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

/** Saves a screenshot, and asserts that nothing is clipped and that axe finds nothing serious. */
export async function inspectScreen(page, testInfo, name) {
  await page.screenshot({ path: testInfo.outputPath(`${name}.png`) });
  expect.soft(await page.evaluate(findClippedText), `clipped text on ${name}`).toEqual([]);
  expect.soft(await findSeriousViolations(page), `axe findings on ${name}`).toEqual([]);
}
