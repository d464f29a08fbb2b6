import { searchVessel } from '../support/actions.js';
import { API_URL } from '../support/environment.js';
import { expect, test } from '../support/fixtures.js';
import {
  fillFields,
  getButton,
  getByTestId,
  getDialog,
  getText,
  pressButton,
} from '../support/locators.js';
import { createUniqueImo, fetchSharedVessel, publishVessel } from '../support/sharedDatabase.js';

const OFFLINE_BANNER = 'Offline – shared database unavailable';

test('going back online clears the banner and finds the vessel', async ({ page, context }) => {
  const { imo } = await publishVessel();
  await getButton(page, 'New survey').waitFor();
  await context.setOffline(true);
  await searchVessel(page, imo);
  await expect(getText(page, OFFLINE_BANNER)).toBeVisible();
  await expect(getButton(page, 'Add vessel')).toBeVisible();

  await context.setOffline(false);
  await expect(getButton(page, 'Use this vessel')).toBeVisible();
  await expect(getText(page, OFFLINE_BANNER)).toBeHidden();
});

test('a login page is treated as unavailable, not as not found', async ({ page }) => {
  await page.route(`${API_URL}/**`, (route) =>
    route.fulfill({ status: 404, contentType: 'text/html', body: '<h1>Port Wi-Fi</h1>' }),
  );
  await searchVessel(page, createUniqueImo());
  await expect(getText(page, OFFLINE_BANNER)).toBeVisible();
  await expect(getText(page, 'Not on this device')).toBeVisible();
});

test.describe('with a fetched vessel', () => {
  let imo;

  async function editLbp(page, lbp) {
    await pressButton(page, 'Edit');
    await fillFields(page, { LBP: lbp });
  }

  test.beforeEach(async ({ page }) => {
    ({ imo } = await publishVessel());
    await searchVessel(page, imo);
    await getButton(page, 'Revisions').waitFor();
  });

  test('she shows at once while the server does not answer', async ({ page }) => {
    await page.route(`${API_URL}/**`, () => {});
    await page.reload();
    await expect(getButton(page, 'Use this vessel')).toBeVisible();
    expect(await getText(page, OFFLINE_BANNER).count()).toBe(0);
  });

  test('an ambiguous optional figure blocks saving', async ({ page }) => {
    await pressButton(page, 'Edit');
    await pressButton(page, /^More particulars/);
    await fillFields(page, { Lightship: '1,450' });
    await expect(getButton(page, 'Save locally')).toBeDisabled();
  });

  test('Publish is disabled offline', async ({ page, context }) => {
    await pressButton(page, 'Edit');
    await expect(getButton(page, 'Publish')).toBeEnabled();
    await context.setOffline(true);
    await expect(getButton(page, 'Publish')).toBeDisabled();
  });

  test('the shared record is kept unless the replacement is confirmed', async ({ page }) => {
    await editLbp(page, 181);
    await pressButton(page, 'Publish');
    await expect(getDialog(page)).toContainText('180.00 m → 181.00 m');
    await pressButton(page, 'Keep the shared record');
    await expect(getByTestId(page, 'vessel-card')).toContainText('181.00 m');
    expect((await fetchSharedVessel(imo)).lbp).toBe(180);
  });

  test('the user is asked again if someone published during the prompt', async ({ page }) => {
    await editLbp(page, 181);
    await pressButton(page, 'Publish');
    await getDialog(page).waitFor();
    await publishVessel({ imo, lbp: 179 });
    await pressButton(page, 'Replace shared data');
    await expect(getDialog(page)).toContainText('179.00 m → 181.00 m');
    await pressButton(page, 'Replace shared data');
    await expect(getByTestId(page, 'vessel-card')).toContainText('revision 3');
  });

  test('a changed shared record replaces the device’s copy only by choice', async ({ page }) => {
    await publishVessel({ imo, lbp: 179 });
    await page.reload();
    await expect(getByTestId(page, 'vessel-diff')).toContainText('180.00 m → 179.00 m');
    await expect(getByTestId(page, 'vessel-card')).toContainText('180.00 m');
    await pressButton(page, 'Take the shared data');
    await expect(getByTestId(page, 'vessel-card')).toContainText('179.00 m');
  });

  test('an earlier revision can be published again', async ({ page }) => {
    await publishVessel({ imo, lbp: 18 });
    await pressButton(page, 'Revisions');
    await page.getByRole('radio', { name: 'Revision 1' }).click();
    await pressButton(page, 'Publish again');
    await pressButton(page, 'Replace shared data');
    await expect(getByTestId(page, 'vessel-card')).toContainText('revision 3');
    expect((await fetchSharedVessel(imo)).lbp).toBe(180);
  });

  test('an earlier revision can be used', async ({ page }) => {
    await publishVessel({ imo, lbp: 170 });
    await publishVessel({ imo, lbp: 160 });
    await pressButton(page, 'Revisions');
    await page.getByRole('radio', { name: 'Revision 2' }).click();
    await pressButton(page, 'Use this revision');
    await getButton(page, 'Use this vessel').waitFor();
    await expect(getByTestId(page, 'vessel-card')).toContainText('170.00 m');
  });

  test('deleting her from the device leaves the shared record', async ({ page }) => {
    await pressButton(page, 'Delete Test Carrier');
    await pressButton(page, 'Delete');
    await expect(getByTestId(page, 'device-vessels')).not.toContainText('Test Carrier');
    expect((await fetchSharedVessel(imo)).name).toBe('Test Carrier');
  });
});
