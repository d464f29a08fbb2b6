import { readFileSync } from 'node:fs';
import { buildBoxRows, buildReading } from '../../test/builders.js';
import {
  confirmLcf,
  enterReading,
  openNewTable,
  photographSamplePage,
} from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';
import { getButton, getByTestId, getText, pressButton } from '../support/locators.js';

const SAMPLE_PAGE = JSON.parse(
  readFileSync(new URL('../../dev/sample-page.json', import.meta.url)),
);
const RECOGNITION_URL = '**/tables/recognise';
const FAILURE_TEXT = 'Table not recognised – enter rows manually';

function stubRecognition(page, rows) {
  return page.route(RECOGNITION_URL, (route) => route.fulfill({ json: { rows } }));
}

test.beforeEach(({ page }) => openNewTable(page, { lbp: SAMPLE_PAGE.lbp }));

test('a page goes through the real recogniser to a cargo figure', async ({ page }) => {
  await photographSamplePage(page);
  await expect(getByTestId(page, 'table-status')).toContainText(`${SAMPLE_PAGE.rows.length} rows`);
  await confirmLcf(page);
  await pressButton(page, 'Confirm');
  await pressButton(page, 'Save table');
  await pressButton(page, 'Save locally');
  await pressButton(page, 'Use this vessel');

  const { rows } = SAMPLE_PAGE;
  const light = rows.find(({ draft }) => draft >= rows[0].draft + 0.5);
  const loaded = rows.findLast(({ draft }) => draft <= rows.at(-1).draft - 0.5);
  await enterReading(page, buildReading({ fwd: light.draft }));
  await pressButton(page, 'Final survey');
  await enterReading(page, buildReading({ fwd: loaded.draft }));
  await expect(getByTestId(page, 'cargo-figure')).toContainText(
    (loaded.displacement - light.displacement).toFixed(3),
  );
});

test('check 12: recognised rows are highlighted, and not saved without Confirm', async ({
  page,
}) => {
  await stubRecognition(page, buildBoxRows([5, 6, 7]));
  await photographSamplePage(page);
  await expect(getByTestId(page, 'table-row-info')).toHaveCount(3);
  await pressButton(page, 'Back');
  await pressButton(page, 'Discard rows');
  await expect(getText(page, 'No rows yet')).toBeVisible();
});

test('a second page adds its rows to the review', async ({ page }) => {
  await stubRecognition(page, buildBoxRows([5, 6, 7]));
  await photographSamplePage(page);
  await getButton(page, 'Confirm').waitFor();
  await stubRecognition(page, buildBoxRows([7, 8, 9]));
  await photographSamplePage(page, 'Add next page');
  await expect(getByTestId(page, 'table-row-info')).toHaveCount(5);
});

test('a failed photograph is sent again without retaking it', async ({ page }) => {
  await page.route(RECOGNITION_URL, (route) => route.abort());
  await photographSamplePage(page);
  await expect(getText(page, FAILURE_TEXT)).toBeVisible();
  await stubRecognition(page, buildBoxRows([5, 6, 7]));
  await pressButton(page, 'Try this photo again');
  await expect(getByTestId(page, 'table-row-info')).toHaveCount(3);
});

test('a page with no table shows the failure text', async ({ page }) => {
  await stubRecognition(page, []);
  await photographSamplePage(page);
  await expect(getText(page, FAILURE_TEXT)).toBeVisible();
});

test('Cancel aborts the request', async ({ page }) => {
  await page.route(RECOGNITION_URL, () => {});
  const requestPromise = page.waitForRequest(RECOGNITION_URL);
  await photographSamplePage(page);
  const request = await requestPromise;
  await pressButton(page, 'Cancel');
  await expect.poll(() => request.failure()?.errorText).toBe('net::ERR_ABORTED');
});
