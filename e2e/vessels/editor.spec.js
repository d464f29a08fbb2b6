import { buildBoxRows } from '../../test/builders.js';
import { confirmLcf, openNewTable, openNewVessel, typeRows } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';
import {
  fillFields,
  getButton,
  getByTestId,
  getField,
  getText,
  pressButton,
} from '../support/locators.js';

test('a vessel without an IMO number is saved locally', async ({ page }) => {
  await openNewTable(page);
  await typeRows(page, buildBoxRows([5, 6]));
  await confirmLcf(page);
  await pressButton(page, 'Save table');
  await expect(getButton(page, 'Publish')).toBeHidden();
  await pressButton(page, 'Save locally');
  await expect(getByTestId(page, 'vessel-card')).toContainText('River Barge');
});

test('leaving the editor asks, and the work can be finished later', async ({ page }) => {
  await openNewVessel(page);
  await pressButton(page, 'Back');
  await pressButton(page, 'Finish later');
  await pressButton(page, 'Edit River Barge');
  await expect(getField(page, 'LBP')).toHaveValue('180');
});

test('discarded edits leave no vessel', async ({ page }) => {
  await openNewVessel(page);
  await pressButton(page, 'Back');
  await pressButton(page, 'Discard edits');
  await expect(getByTestId(page, 'device-vessels')).not.toContainText('River Barge');
});

test('typed rows survive a reload', async ({ page }) => {
  await openNewTable(page);
  await typeRows(page, buildBoxRows([5]));
  await page.reload();
  await expect(getButton(page, 'Displacement, row 1: 10000')).toBeVisible();
});

test.describe('the mark sketch', () => {
  test.beforeEach(async ({ page }) => {
    await openNewVessel(page);
    await pressButton(page, /^Draft marks/);
  });

  test('spells out the sign of a typed distance', async ({ page }) => {
    await fillFields(page, { 'Forward mark distance': '2,25' });
    await expect(getText(page, '2.25 m aft of FP')).toBeVisible();
    await pressButton(page, 'Change sign of Forward mark distance');
    await expect(getText(page, '2.25 m forward of FP')).toBeVisible();
  });

  test('keeps a minus that was set before the digits', async ({ page }) => {
    await pressButton(page, 'Change sign of Aft mark distance');
    await getField(page, 'Aft mark distance').click();
    await page.keyboard.type('2.5');
    await expect(getText(page, '2.50 m aft of AP')).toBeVisible();
  });

  test('sets the distance from a drag', async ({ page }) => {
    const box = await page.getByRole('slider', { name: 'Forward mark position' }).boundingBox();
    const y = box.y + box.height / 2;
    await page.mouse.move(box.x + box.width / 2, y);
    await page.mouse.down();
    await page.mouse.move(box.x + 2, y, { steps: 8 });
    await page.mouse.up();
    await expect(getField(page, 'Forward mark distance')).toHaveValue('15.00');
  });

  test('moves a mark without dragging', async ({ page }) => {
    await pressButton(page, 'Move aft mark forward');
    await expect(getText(page, '0.05 m forward of AP')).toBeVisible();
  });

  test('refuses distances that exceed the LBP', async ({ page }) => {
    await fillFields(page, { 'Forward mark distance': 100, 'Aft mark distance': 80 });
    await expect(page.getByRole('alert')).toHaveText('Mark distances exceed LBP');
  });
});

test('correcting the LBP of a saved vessel converts an LCF from AP again', async ({ page }) => {
  await openNewTable(page, { lbp: 190 });
  await typeRows(
    page,
    buildBoxRows([5, 6]).map((row) => ({ ...row, lcf: 92 })),
  );
  await pressButton(page, 'Change LCF convention');
  await page.getByRole('radio', { name: 'From the aft perpendicular' }).click();
  await pressButton(page, 'Save table');
  await pressButton(page, 'Save locally');

  await pressButton(page, 'Edit');
  await getField(page, 'LBP').click();
  await page.keyboard.type('180');
  await pressButton(page, /^Hydrostatic table/);
  await expect(getButton(page, 'LCF, row 1: 2.00 forward')).toBeVisible();
});
