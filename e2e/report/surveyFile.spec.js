import { writeSurveyFile } from '@quartermean/core';
import { SIGNATURE } from '../../test/builders.js';
import { buildRealLoading } from '../../test/publishedSurveys.js';
import { chooseFile, downloadFile, importSurvey, openSurveyFile } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';
import { getButton, getByTestId, getDialog, getText, pressButton } from '../support/locators.js';

const survey = buildRealLoading({
  fileName: 'Santos loading',
  signatures: { vessel: SIGNATURE, surveyor: null },
});

async function deleteSurvey(page) {
  await pressButton(page, 'Delete survey of Test Carrier');
  await pressButton(page, 'Delete');
  await expect(getText(page, 'No surveys yet')).toBeVisible();
}

test.beforeEach(async ({ page, context }) => {
  await importSurvey(page, survey);
  await context.setOffline(true);
});

test('check 11: a saved, deleted and reopened survey has identical results', async ({ page }) => {
  const sheetLines = await getByTestId(page, /^line-/).allTextContents();
  await pressButton(page, 'Report');
  const file = await downloadFile(page, 'Save survey file');
  expect(file.name).toBe('Santos loading.dsurvey');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await deleteSurvey(page);

  await openSurveyFile(page, file.text);
  await expect(getByTestId(page, /^line-/)).toHaveText(sheetLines);
  await expect(getByTestId(page, 'cargo-figure')).toContainText('88759.743 t');
});

test.describe('from the list', () => {
  test.beforeEach(({ page }) => pressButton(page, 'Back'));

  test('the same survey again makes no duplicate', async ({ page }) => {
    await importSurvey(page, survey);
    await pressButton(page, 'Back');
    await expect(getByTestId(page, 'survey-row')).toHaveCount(1);
  });

  for (const [choice, expectedCount] of [
    ['Keep both', 2],
    ['Replace', 1],
  ]) {
    test(`"${choice}" for a differing copy leaves ${expectedCount} in the list`, async ({
      page,
    }) => {
      await openSurveyFile(page, writeSurveyFile({ ...survey, port: 'Tubarão' }));
      await pressButton(page, choice);
      await pressButton(page, 'Back');
      await expect(getByTestId(page, 'survey-row')).toHaveCount(expectedCount);
      await expect(getText(page, 'Tubarão')).toBeVisible();
    });
  }

  test('an altered file is reported', async ({ page }) => {
    await openSurveyFile(page, writeSurveyFile(survey).replace('"tonnes":1245', '"tonnes":245'));
    await expect(getDialog(page)).toContainText('were recalculated. Its signatures were removed.');
  });

  test('a truncated file is refused with its cause', async ({ page }) => {
    await openSurveyFile(page, writeSurveyFile(survey).slice(0, 900));
    await expect(getDialog(page)).toContainText('cut off');
  });

  test('a backup restores a deleted survey', async ({ page }) => {
    await pressButton(page, 'More');
    const backup = await downloadFile(page, 'Back up all surveys');
    await deleteSurvey(page);
    await pressButton(page, 'More');
    await chooseFile(page, getButton(page, 'Restore a backup'), backup);
    await expect(getDialog(page)).toHaveText(/^1 survey restored\s*OK$/);
    await pressButton(page, 'OK');
    await expect(getByTestId(page, 'survey-row')).toContainText('88759.743 t');
  });
});
