import { pickHydroRow, readTable, writeTableCsv } from '@quartermean/core';
import { buildHydrostaticRows } from '../../dev/hullModel.js';
import { buildBoxRows } from '../../test/builders.js';
import {
  confirmLcf,
  downloadFile,
  importTable,
  openNewTable,
  readTableFile,
  typeRows,
} from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';
import { fillFields, getButton, getByTestId, getText, pressButton } from '../support/locators.js';

const ROWS = buildHydrostaticRows({
  lbp: 180,
  breadth: 30,
  minDraft: 1,
  maxDraft: 20.99,
  step: 0.01,
});

async function exportRows(page) {
  await pressButton(page, 'Table options');
  return readTable((await downloadFile(page, 'Export as CSV')).text).rows.map(pickHydroRow);
}

test.beforeEach(({ page }) => openNewTable(page));

test('a European spreadsheet with minus forward is stored as + forward', async ({ page }) => {
  const lines = ROWS.map((row) =>
    [row.draft, row.mtc, -row.lcf, row.displacement, row.tpc].join(';').replaceAll('.', ','),
  );
  await readTableFile(
    page,
    ['Hydrostatics', '', 'DRAUGHT;MCTC;LCF;DISPL;TPC', ...lines].join('\r\n'),
  );
  await expect(page.getByRole('checkbox')).toContainText(
    `At 1.00 m the LCF is ${ROWS[0].lcf} m forward of amidships`,
  );
  await confirmLcf(page);
  await pressButton(page, 'Confirm');
  expect(await exportRows(page)).toEqual(ROWS);
});

test('Confirm is disabled until the LCF convention is confirmed', async ({ page }) => {
  await pressButton(page, 'Import');
  await fillFields(page, { 'Or put the text here': writeTableCsv(buildBoxRows()) });
  await pressButton(page, 'Read table');
  await expect(getButton(page, 'Confirm')).toBeDisabled();
});

test('a mistyped displacement is found and corrected with one tap', async ({ page }) => {
  await readTableFile(
    page,
    writeTableCsv(ROWS.with(900, { ...ROWS[900], displacement: ROWS[900].displacement - 1000 })),
  );
  await pressButton(page, 'Next fault');
  await pressButton(page, /^Use \d/);
  await pressButton(page, 'Done');
  await expect(getByTestId(page, 'table-status')).toContainText('No faults');
});

test('Go to draft scrolls to a distant row', async ({ page }) => {
  await importTable(page, writeTableCsv(ROWS));
  await fillFields(page, { 'Go to draft': '18,5' });
  await expect(getButton(page, 'Draft, row 1751: 18.50')).toBeInViewport();
});

test('an import can be undone', async ({ page }) => {
  await importTable(page, writeTableCsv(ROWS.slice(0, 10)));
  await importTable(page, writeTableCsv(ROWS.slice(10, 30)));
  await expect(getByTestId(page, 'table-status')).toContainText('30 rows');
  await pressButton(page, 'Undo');
  await expect(getByTestId(page, 'table-status')).toContainText('10 rows');
});

test('a saved row can be kept in place of a conflicting one', async ({ page }) => {
  const rows = buildBoxRows();
  await importTable(page, writeTableCsv(rows));
  await readTableFile(page, writeTableCsv(rows.with(1, { ...rows[1], displacement: 10001 })));
  await expect(getText(page, 'Replaces Displacement 10000')).toBeVisible();
  await pressButton(page, 'Keep old');
  await confirmLcf(page);
  await pressButton(page, 'Confirm');
  expect(await exportRows(page)).toEqual(rows);
});

test('one of two differing rows at a page join must be chosen', async ({ page }) => {
  const rows = buildBoxRows();
  await readTableFile(page, writeTableCsv([{ ...rows[0], displacement: 8001 }, ...rows]));
  await confirmLcf(page);
  await expect(getButton(page, 'Confirm')).toBeDisabled();
  await getButton(page, 'Keep this').last().click();
  await pressButton(page, 'Confirm');
  expect(await exportRows(page)).toEqual(rows);
});

test('the column choice can be changed', async ({ page }) => {
  const lines = buildBoxRows().map((row) => [...Object.values(row), 3.5].join(','));
  await readTableFile(page, ['Draft,Displ,TPC,LCF,MTC,LCB', ...lines].join('\n'));
  await pressButton(page, 'Columns');
  await pressButton(page, /^LCF:/);
  await page.getByRole('radio', { name: 'LCB' }).click();
  await pressButton(page, 'Use these columns');
  await expect(getButton(page, 'LCF, row 1: 3.50 forward')).toBeVisible();
});

test('the LCF convention of a table is corrected in one step', async ({ page }) => {
  await importTable(page, writeTableCsv(buildBoxRows().map((row) => ({ ...row, lcf: 2 }))));
  await pressButton(page, 'Table options');
  await pressButton(page, 'Correct the LCF convention');
  await page.getByRole('radio', { name: 'minus is forward' }).click();
  await expect(getButton(page, 'LCF, row 1: −2.00 aft')).toBeVisible();
});

test('the convention chosen for typed rows leaves the other rows unchanged', async ({ page }) => {
  const [first, second, third] = buildBoxRows().map((row) => ({ ...row, lcf: 2 }));
  await importTable(page, writeTableCsv([first, second]));
  await typeRows(page, [{ ...third, lcf: 92 }]);
  await expect(getButton(page, 'Save table')).toBeDisabled();
  await pressButton(page, 'Change LCF convention');
  await page.getByRole('radio', { name: 'From the aft perpendicular' }).click();
  expect(await exportRows(page)).toEqual([first, second, third]);
});

test('a workbook is refused with advice', async ({ page }) => {
  await readTableFile(page, 'PK\u0003\u0004\u0014\u0000[Content_Types].xml');
  await expect(page.getByRole('alert')).toContainText('CSV');
});
