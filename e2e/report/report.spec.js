import { buildCompleteSurvey, buildReading, buildSurvey } from '../../test/builders.js';
import { buildRealLoading } from '../../test/publishedSurveys.js';
import { chooseFile, drawSignature, importSurvey, startSurvey } from '../support/actions.js';
import { EXTREME_SURVEY, LONG_VESSEL_NAME } from '../support/extremeSurvey.js';
import { expect, test } from '../support/fixtures.js';
import { fillFields, getButton, getByTestId, getField, pressButton } from '../support/locators.js';
import { printReport } from '../support/pdf.js';

const joinPages = (pages) => pages.map(({ text }) => text).join(' ');

async function openReport(page, survey) {
  await importSurvey(page, survey);
  await pressButton(page, 'Report');
}

test('check 10: offline, the PDF holds every figure on the sheets', async ({
  page,
  context,
}, testInfo) => {
  await importSurvey(page, buildRealLoading());
  await context.setOffline(true);
  const sheetText = (await getByTestId(page, /^line-/).allInnerTexts()).join(' ');
  const figures = sheetText.match(/[−+]?\d+\.\d{3,}/g);
  expect(figures.length).toBeGreaterThan(70);

  await pressButton(page, 'Report');
  const pdfText = joinPages(await printReport(page, testInfo.outputPath('report.pdf')));
  for (const figure of [...figures, '88759.743 t']) expect(pdfText).toContain(figure);
});

test('an ordinary survey fits two A4 pages', async ({ page }, testInfo) => {
  await openReport(
    page,
    buildRealLoading({
      port: 'Santos',
      surveyor: 'Attending Surveyor',
      remarks: 'Sea calm.\nAll tanks sounded jointly.',
    }),
  );
  const pages = await printReport(page, testInfo.outputPath('report.pdf'));
  expect(pages.map(({ size }) => size)).toEqual([
    [594, 841],
    [594, 841],
  ]);
});

test('every page of a very long report names the ship and has its number', async ({
  page,
}, testInfo) => {
  await openReport(page, EXTREME_SURVEY);
  const pages = await printReport(page, testInfo.outputPath('report.pdf'));
  expect(pages.length).toBeGreaterThan(3);
  pages.forEach(({ text }, index) => {
    expect(text).toContain(LONG_VESSEL_NAME);
    expect(text).toContain(`Page ${index + 1} of ${pages.length}`);
  });
});

test('markup and non-Latin text print as typed', async ({ page }, testInfo) => {
  const texts = {
    Port: 'Świnoujście & "Łódź"',
    'Surveyor name': 'Сюрвейер',
    Rank: '大副',
    Remarks: "<script>alert('x')</script> &amp;",
  };
  await openReport(page, buildCompleteSurvey());
  await fillFields(page, texts);
  const pdfText = joinPages(await printReport(page, testInfo.outputPath('report.pdf')));
  for (const text of Object.values(texts)) expect(pdfText).toContain(text);
});

test('the report is printed under the chosen file name', async ({ page }) => {
  await openReport(page, buildCompleteSurvey());
  await fillFields(page, { 'File name': 'Gdańsk 1/2' });
  await pressButton(page, 'Generate PDF');
  await pressButton(page, 'Share');
  await expect
    .poll(() =>
      page.locator('#report-print-frame').evaluate((frame) => frame.contentDocument.title),
    )
    .toBe('Gdańsk 1-2');
});

test('the reason for a disabled PDF leads to the missing field', async ({ page }) => {
  await openReport(
    page,
    buildSurvey({
      initial: buildReading({ fwd: 6 }),
      final: buildReading({ fwd: 9, dockDensity: null }),
    }),
  );
  await pressButton(page, 'Open the final survey');
  await expect(getField(page, 'Dock density')).toBeFocused();
});

test('the next survey remembers the surveyor, company and logo', async ({ page }) => {
  await openReport(page, buildCompleteSurvey());
  await pressButton(page, /^Company and logo/);
  await fillFields(page, { 'Surveyor name': 'Attending Surveyor', Company: 'Survey Company' });
  await chooseFile(page, getButton(page, 'Choose logo'), 'frontend/assets/icon.png');
  await getButton(page, 'Remove logo').waitFor();

  await page.goto('/');
  await startSurvey(page);
  await pressButton(page, 'Calculation sheets');
  await pressButton(page, 'Report');
  await pressButton(page, /^Company and logo/);
  await expect(getField(page, 'Surveyor name')).toHaveValue('Attending Surveyor');
  await expect(getField(page, 'Company')).toHaveValue('Survey Company');
  await expect(getButton(page, 'Remove logo')).toBeVisible();
});

test.describe('in a time zone ahead of UTC', () => {
  test.use({ timezoneId: 'Pacific/Auckland' });

  test('a new survey has the local day', async ({ page }) => {
    await page.clock.setFixedTime('2027-03-01T20:00:00Z');
    await startSurvey(page);
    await pressButton(page, 'Back');
    await expect(getByTestId(page, 'survey-row')).toContainText('2 Mar 2027');
  });
});

test.describe('with both signatures', () => {
  const getSignatures = (page) => page.getByRole('img', { name: /^Signature:/ });

  test.beforeEach(async ({ page }) => {
    await openReport(page, buildCompleteSurvey());
    await drawSignature(page, 'For the vessel');
    await drawSignature(page, 'Surveyor');
  });

  test('a confirmed edit clears both', async ({ page }) => {
    await getField(page, 'Port').click();
    await pressButton(page, 'Clear signatures and edit');
    await expect(getField(page, 'Port')).toBeFocused();
    await page.keyboard.type('Santos');
    await expect(getField(page, 'Port')).toHaveValue('Santos');
    await expect(getSignatures(page)).toHaveCount(0);
  });

  test('a cancelled edit changes nothing', async ({ page }) => {
    await getField(page, 'Port').click();
    await page.keyboard.type('Santos');
    await pressButton(page, 'Cancel');
    await expect(getField(page, 'Port')).toHaveValue('');
    await expect(getSignatures(page)).toHaveCount(2);
  });

  test('a new file name keeps them', async ({ page }) => {
    await fillFields(page, { 'File name': 'Signed copy' });
    await expect(getSignatures(page)).toHaveCount(2);
  });
});
