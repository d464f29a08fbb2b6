import { readFile } from 'node:fs/promises';
import { DRAFT_INPUTS, HYDRO_COLUMNS, writeSurveyFile } from '@quartermean/core';
import { fillFields, getButton, getField, pressButton } from './locators.js';
import { publishVessel } from './sharedDatabase.js';

/** `file` is a path, or `{ name, text }`. */
export async function chooseFile(page, button, file) {
  const chooserPromise = page.waitForEvent('filechooser');
  await button.click();
  const payload =
    typeof file === 'string'
      ? file
      : { name: file.name, mimeType: 'text/plain', buffer: Buffer.from(file.text) };
  await (await chooserPromise).setFiles(payload);
}

export async function downloadFile(page, buttonName) {
  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, buttonName);
  const download = await downloadPromise;
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}

export async function openSurveyFile(page, text) {
  await pressButton(page, 'More');
  await chooseFile(page, getButton(page, 'Open survey file'), { name: 'survey.dsurvey', text });
}

/** Imports `survey` from the home screen, and ends on its calculation sheets. */
export async function importSurvey(page, survey) {
  await openSurveyFile(page, writeSurveyFile(survey));
  await getButton(page, 'Report').waitFor();
}

export async function searchVessel(page, imo) {
  await pressButton(page, 'New survey');
  await getField(page, 'IMO number').fill(imo);
}

/** Publishes a vessel, finds it and starts its survey. */
export async function startSurvey(page, vesselOverrides) {
  const vessel = await publishVessel(vesselOverrides);
  await searchVessel(page, vessel.imo);
  await pressButton(page, 'Use this vessel');
  return vessel;
}

export async function enterReading(page, reading) {
  for (const { field, label } of DRAFT_INPUTS)
    await getField(page, label).fill(String(reading[field]));
  const deductibles = Object.fromEntries(
    reading.deductibles.map(({ name, tonnes }) => [name, tonnes]),
  );
  await fillFields(page, { 'Dock density': reading.dockDensity, ...deductibles });
}

export async function openNewVessel(page, { lbp = 180 } = {}) {
  await pressButton(page, 'New survey');
  await pressButton(page, 'Add vessel without an IMO number');
  await fillFields(page, { Name: 'River Barge', LBP: lbp });
}

export async function openNewTable(page, particulars) {
  await openNewVessel(page, particulars);
  await pressButton(page, /^Draft marks/);
  await pressButton(page, 'Done');
  await pressButton(page, /^Hydrostatic table/);
}

export async function typeRows(page, rows) {
  for (const row of rows) {
    await pressButton(page, 'Add row');
    for (const [column, { label }] of Object.entries(HYDRO_COLUMNS)) {
      await getField(page, label).fill(String(row[column]));
      await page.keyboard.press('Enter');
    }
  }
}

export async function confirmLcf(page) {
  await page.getByRole('checkbox', { name: /the LCF is/ }).click();
}

/** Opens `text` as a file from the table screen, and ends on the review. */
export async function readTableFile(page, text) {
  await pressButton(page, 'Import');
  await chooseFile(page, getButton(page, 'Open a file'), { name: 'table.csv', text });
}

export async function importTable(page, text) {
  await readTableFile(page, text);
  await confirmLcf(page);
  await pressButton(page, 'Confirm');
}

export async function photographSamplePage(page, buttonName = 'Photograph') {
  await pressButton(page, buttonName);
  await chooseFile(page, getButton(page, 'Choose from gallery'), 'dev/sample-page.jpg');
}

export async function drawSignature(page, title) {
  await pressButton(page, `Sign: ${title}`);
  const { x, y } = await page.getByRole('img', { name: 'Signature pad' }).boundingBox();
  await page.mouse.move(x + 30, y + 90);
  await page.mouse.down();
  await page.mouse.move(x + 90, y + 30, { steps: 5 });
  await page.mouse.move(x + 200, y + 100, { steps: 5 });
  await page.mouse.up();
  await pressButton(page, 'Save signature');
}
