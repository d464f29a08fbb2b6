import { buildBoxRows, buildCompleteSurvey, buildReading } from '../../test/builders.js';
import {
  confirmLcf,
  enterReading,
  importSurvey,
  startSurvey,
  typeRows,
} from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';
import {
  fillFields,
  getByTestId,
  getDialog,
  getField,
  getText,
  pressButton,
} from '../support/locators.js';

const getNet = (page) => getByTestId(page, 'net-displacement');

test('Next moves through the drafts, the density and the deductibles', async ({ page }) => {
  await startSurvey(page);
  await getField(page, 'Forward port').click();
  for (const text of ['5,5', '5.5', '5,500', '5.50', '5,5', '5,5', '1,025']) {
    await page.keyboard.type(text);
    await page.keyboard.press('Enter');
  }
  await expect(getNet(page)).toHaveText('11000.000 t');
  await expect(getField(page, 'Ballast')).toBeFocused();
});

test.describe('with a worked initial reading', () => {
  test.beforeEach(async ({ page }) => {
    await startSurvey(page);
    await enterReading(page, buildReading({ fwd: 5.5 }));
  });

  test('tonnes typed as 2,297 give no result until the user chooses', async ({ page }) => {
    await fillFields(page, { Ballast: '2,297' });
    await expect(getNet(page)).toHaveText('—');
    await pressButton(page, '2297 t');
    await expect(getNet(page)).toHaveText('8703.000 t');
  });

  test('a density outside its limits removes the result', async ({ page }) => {
    await fillFields(page, { 'Dock density': '1.25' });
    await expect(page.getByRole('alert')).toHaveText('Must be 0.990 to 1.040 t/m³');
    await expect(getNet(page)).toHaveText('—');
  });

  test('another deductible is subtracted', async ({ page }) => {
    await pressButton(page, 'Add other');
    await fillFields(page, { 'Name of other deductible': 'Sludge', Sludge: 12.5 });
    await expect(getNet(page)).toHaveText('10987.500 t');
  });

  test('Copy from initial fills the final deductibles', async ({ page }) => {
    await fillFields(page, { 'Fuel oil': 412.5 });
    await pressButton(page, 'Final survey');
    await pressButton(page, 'Copy from initial');
    await expect(getField(page, 'Fuel oil')).toHaveValue('412.5');
  });

  test('the entries survive a reload', async ({ page }) => {
    await page.reload();
    await expect(getNet(page)).toHaveText('11000.000 t');
  });

  test('the browser’s back button returns to the list', async ({ page }) => {
    await page.goBack();
    await expect(getByTestId(page, 'survey-row')).toContainText('Initial done');
  });

  test('Back leads to the survey after a reload of its sheets', async ({ page }) => {
    await pressButton(page, 'Calculation sheets');
    await page.waitForURL(/sheets/);
    await page.reload();
    await pressButton(page, 'Back');
    await expect(getNet(page)).toHaveText('11000.000 t');
  });

  test('an edit in another tab is taken over', async ({ page, context }) => {
    const otherPage = await context.newPage();
    await otherPage.goto(page.url());
    await fillFields(otherPage, { Ballast: 1000 });
    await expect(getNet(page)).toHaveText('10000.000 t');
  });

  test('the millimetre switch rounds the means', async ({ page }) => {
    await fillFields(page, { 'Midships port': 5.501 });
    await expect(getNet(page)).toHaveText('11000.750 t');
    await pressButton(page, /^Calculation options/);
    await page.getByRole('switch', { name: 'Round to the millimetre' }).click();
    await expect(getNet(page)).toHaveText('11002.000 t');
  });

  test('edited vessel data changes the survey only when it is accepted', async ({ page }) => {
    await pressButton(page, /^Vessel data/);
    await fillFields(page, { 'Table density': '1.000' });
    await pressButton(page, 'Save locally');
    await expect(getDialog(page)).toContainText('11000.000 t → 11275.000 t');
    await pressButton(page, 'Keep this survey as it is');
    await expect(getNet(page)).toHaveText('11000.000 t');

    await pressButton(page, 'Compare');
    await pressButton(page, 'Use newer data');
    await expect(getNet(page)).toHaveText('11275.000 t');
  });
});

test('rows added from "Outside table" complete the reading', async ({ page }) => {
  await startSurvey(page);
  await enterReading(page, buildReading({ fwd: 10.2 }));
  await expect(getText(page, 'need table rows from 9.70 to 10.70 m')).toBeVisible();
  await pressButton(page, 'Add table rows');
  await typeRows(page, buildBoxRows([11]));
  await confirmLcf(page);
  await pressButton(page, 'Save and return to survey');
  await expect(getNet(page)).toHaveText('20400.000 t');
});

test('a shorter MTC span is offered near the end of the table', async ({ page }) => {
  await startSurvey(page);
  await enterReading(page, buildReading({ fwd: 9.7 }));
  await pressButton(page, 'Use MTC at ± 0.300 m');
  await expect(getNet(page)).toHaveText('19400.000 t');
  await expect(getByTestId(page, 'line-mtc-offset')).toContainText('0.3000');
});

test('the mark set is asked for a station beyond the change-over draft', async ({ page }) => {
  await startSurvey(page, { marks2: { fwdDist: 2, midDist: 0, aftDist: 0 }, marks2FromDraft: 6.5 });
  await enterReading(page, buildReading({ fwd: 5, mid: 6, aft: 7 }));
  await page
    .getByRole('radiogroup', { name: 'Which aft marks were read?' })
    .getByRole('radio', { name: 'Second set' })
    .click();
  await expect(getByTestId(page, 'line-aft-pp')).toContainText('7.000');
  await expect(getByTestId(page, 'line-mark-set')).toContainText('aft: second set (chosen)');
});

test('a check leads to its field', async ({ page }) => {
  await importSurvey(page, buildCompleteSurvey({ final: buildReading({ fwd: 8, aftP: 9 }) }));
  await pressButton(page, /^Aft port and starboard differ by 1.00 m/);
  await expect(getField(page, 'Aft port')).toBeFocused();
  await expect(getField(page, 'Aft port')).toHaveValue('9.00');
});

test('unsaved vessel edits do not enter the survey unasked with added rows', async ({ page }) => {
  await startSurvey(page);
  await pressButton(page, /^Vessel data/);
  await fillFields(page, { 'Table density': '1.000' });
  await pressButton(page, 'Back');
  await pressButton(page, 'Finish later');

  await enterReading(page, buildReading({ fwd: 10.2 }));
  await pressButton(page, 'Add table rows');
  await typeRows(page, buildBoxRows([11]));
  await confirmLcf(page);
  await pressButton(page, 'Save and return to survey');
  await expect(getDialog(page)).toContainText('1.0250 t/m³ → 1.0000 t/m³');
});
