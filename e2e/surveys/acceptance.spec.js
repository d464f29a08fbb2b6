import { buildBoxRows, buildReading } from '../../test/builders.js';
import {
  enterReading,
  openNewTable,
  searchVessel,
  startSurvey,
  typeRows,
} from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';
import { getButton, getByTestId, getField, getText, pressButton } from '../support/locators.js';

test('check 1: a fresh install has no surveys', async ({ page }) => {
  await expect(getText(page, 'No surveys yet')).toBeVisible();
  await expect(getButton(page, 'New survey')).toBeVisible();
});

// The specification's 9123456 fails the check digit, so this check uses 9123453.
test('check 2: a search miss offers Add vessel', async ({ page }) => {
  await searchVessel(page, '9123453');
  await expect(getText(page, 'Not found')).toBeVisible();
  await expect(getButton(page, 'Add vessel')).toBeVisible();
});

test('check 3: a wrong check digit shows an error and sends no query', async ({ page }) => {
  const queries = [];
  page.on(
    'request',
    (request) => request.url().includes('/vessels/') && queries.push(request.url()),
  );
  await searchVessel(page, '9123457');
  await pressButton(page, 'Search');
  await expect(page.getByRole('alert')).toHaveText(/check digit/);
  expect(queries).toEqual([]);
});

test('check 4: decreasing drafts mark both rows and disable Save', async ({ page }) => {
  await openNewTable(page);
  await typeRows(page, buildBoxRows([5, 4]));
  await expect(getByTestId(page, 'table-row-error')).toContainText([
    'drafts must increase',
    'drafts must increase',
  ]);
  await expect(getButton(page, 'Save table')).toBeDisabled();
  await pressButton(page, 'Back');
  await expect(getButton(page, 'Save locally')).toBeDisabled();
});

test('check 5: drafts are corrected to the perpendiculars', async ({ page }) => {
  await startSurvey(page);
  await enterReading(page, buildReading({ fwd: 5, mid: 5.5, aft: 6 }));
  await expect(getByTestId(page, 'line-fwd-pp')).toContainText('4.989');
  await expect(getByTestId(page, 'line-aft-pp')).toContainText('6.017');
});

test('check 6: displacement is interpolated', async ({ page }) => {
  await startSurvey(page, { rows: buildBoxRows([5, 6]) });
  await enterReading(page, buildReading({ fwd: 5.5 }));
  await expect(getByTestId(page, 'net-displacement')).toHaveText('11000.000 t');
});

test('check 7: a draft outside the table gives no result and no PDF', async ({ page, context }) => {
  await startSurvey(page);
  await context.setOffline(true);
  await enterReading(page, buildReading({ fwd: 8, aftS: 12 }));
  await expect(getField(page, 'Aft starboard')).toHaveAttribute('aria-invalid', 'true');
  await expect(page.getByRole('alert').filter({ hasText: /^Outside table$/ })).toBeVisible();
  await expect(getByTestId(page, 'net-displacement')).toHaveText('—');
  await pressButton(page, 'Calculation sheets');
  await pressButton(page, 'Report');
  await expect(getButton(page, 'Generate PDF')).toBeDisabled();
});

test('check 8: the density correction is shown', async ({ page }) => {
  await startSurvey(page);
  await enterReading(page, buildReading({ fwd: 5.5, dockDensity: '1.000' }));
  await expect(getByTestId(page, 'line-density-correction')).toContainText('−268.293');
});

test('check 9: the cargo figure is shown as loaded', async ({ page }) => {
  await startSurvey(page, { rows: buildBoxRows([5, 16]) });
  await enterReading(page, buildReading({ fwd: 5.5 }));
  await pressButton(page, 'Final survey');
  await enterReading(page, buildReading({ fwd: 15.5 }));
  await pressButton(page, 'Sheets');
  await expect(getByTestId(page, 'cargo-figure')).toHaveText(/^20000\.000 t\s*loaded$/);
});
