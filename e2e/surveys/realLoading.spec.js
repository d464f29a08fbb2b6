import { writeTableCsv } from '@quartermean/core';
import { getPublishedCase } from '../../test/publishedSurveys.js';
import { enterReading, importTable, searchVessel, startSurvey } from '../support/actions.js';
import { API_URL, APP_URL } from '../support/environment.js';
import { expect, test } from '../support/fixtures.js';
import { fillFields, getButton, getByTestId, pressButton } from '../support/locators.js';
import { createUniqueImo } from '../support/sharedDatabase.js';

const { vessel, reading: initialReading } = getPublishedCase('post-panamax-initial');
const { reading: finalReading } = getPublishedCase('post-panamax-loaded');

async function enterBothReadings(page) {
  await enterReading(page, initialReading);
  await pressButton(page, 'Final survey');
  await enterReading(page, finalReading);
  await pressButton(page, 'Sheets');
}

test('a ship published in one profile is surveyed to 88,759.743 t in another', async ({
  page,
  browser,
}) => {
  const imo = createUniqueImo();
  await searchVessel(page, imo);
  await pressButton(page, 'Add vessel');
  await fillFields(page, { Name: 'Post-Panamax', LBP: vessel.lbp });
  await pressButton(page, /^Draft marks/);
  await fillFields(page, {
    'Forward mark distance': vessel.marks.fwdDist,
    'Aft mark distance': vessel.marks.aftDist,
  });
  await page.getByRole('switch', { name: 'Second set of marks' }).click();
  await fillFields(page, {
    'Use above draft': vessel.marks2FromDraft,
    'Midships mark distance': vessel.marks2.midDist,
  });
  await pressButton(page, 'Done');
  await pressButton(page, /^Hydrostatic table/);
  await importTable(page, writeTableCsv(vessel.rows));
  await pressButton(page, 'Save table');
  await pressButton(page, 'Publish');
  await expect(getByTestId(page, 'vessel-card')).toContainText('revision 1');

  const secondPage = await browser.newPage();
  await secondPage.goto(APP_URL);
  await searchVessel(secondPage, `IMO ${imo}`);
  await pressButton(secondPage, 'Use this vessel');
  await enterBothReadings(secondPage);
  await expect(getByTestId(secondPage, 'cargo-figure')).toHaveText(/^88759\.743 t\s*loaded$/);

  await secondPage.reload();
  await expect(getByTestId(secondPage, 'cargo-figure')).toHaveText(/^88759\.743 t\s*loaded$/);
  await secondPage.close();
});

test('a whole survey contacts only our server and logs nothing', async ({ page }) => {
  const origins = new Set();
  const messages = [];
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  page.on('console', (message) => messages.push(message.text()));
  await page.reload();

  await startSurvey(page, vessel);
  await enterBothReadings(page);
  await pressButton(page, 'Report');
  await pressButton(page, 'Generate PDF');
  await expect(getButton(page, 'Share')).toBeVisible();

  expect(origins).toEqual(new Set([APP_URL, API_URL]));
  expect(messages).toEqual([]);
});
