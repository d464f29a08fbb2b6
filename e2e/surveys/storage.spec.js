import { buildCompleteSurvey, buildReading } from '../../test/builders.js';
import { enterReading, importSurvey, startSurvey } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';
import { fillFields, getByTestId, getField, getText, pressButton } from '../support/locators.js';

/** Runs in the page. Fills localStorage to its real quota. */
function exhaustLocalStorage() {
  for (let length = 2 ** 23; length >= 1; length /= 2) {
    try {
      localStorage.setItem('filler', (localStorage.getItem('filler') ?? '') + 'x'.repeat(length));
    } catch (error) {
      if (error.name !== 'QuotaExceededError') throw error;
    }
  }
}

test('a write that fails on full storage is shown and can be retried', async ({ page }) => {
  await startSurvey(page);
  await getField(page, 'Forward port').waitFor();
  await page.evaluate(exhaustLocalStorage);
  await enterReading(page, buildReading({ fwd: 5.505 }));
  await expect(getByTestId(page, 'storage-error')).toContainText('Storage is full');

  await page.evaluate(() => localStorage.removeItem('filler'));
  await pressButton(page, 'Retry');
  await expect(getByTestId(page, 'storage-error')).toBeHidden();
  await page.reload();
  await expect(getByTestId(page, 'net-displacement')).toHaveText('11010.000 t');
});

test.describe('with two surveys', () => {
  test.beforeEach(async ({ page }) => {
    for (const fields of [
      { id: 'a', port: 'Gdańsk', date: '2027-01-02' },
      { id: 'b', port: 'Santos', date: '2027-01-05' },
    ]) {
      await importSurvey(page, buildCompleteSurvey(fields));
      await pressButton(page, 'Back');
    }
  });

  test('the newest is listed first', async ({ page }) => {
    await expect(getByTestId(page, 'survey-row')).toContainText(['Santos', 'Gdańsk']);
  });

  test('the filter finds a port typed without its accent', async ({ page }) => {
    await fillFields(page, { 'Filter by ship, IMO or port': 'GDANSK' });
    await expect(getByTestId(page, 'survey-row')).toHaveText([/Gdańsk/]);
  });

  test('a damaged one is reported, and the other still opens', async ({ page }) => {
    await page.evaluate(() =>
      localStorage.setItem('quartermean:record:survey:a', '{"version":1,"sum'),
    );
    await page.reload();
    await expect(getText(page, '1 saved record could not be read')).toBeVisible();
    await pressButton(page, /Santos/);
    await expect(getByTestId(page, 'net-displacement')).toHaveText('18000.000 t');
  });
});
