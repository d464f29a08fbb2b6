import { writeTableCsv } from '@quartermean/core';
import { DEMO_VESSELS } from '../../dev/demoVessels.js';
import { buildReading } from '../../test/builders.js';
import { buildRealLoading } from '../../test/publishedSurveys.js';
import {
  confirmLcf,
  enterReading,
  importSurvey,
  openNewVessel,
  photographSamplePage,
  readTableFile,
  searchVessel,
  startSurvey,
} from '../support/actions.js';
import { EXTREME_SURVEY } from '../support/extremeSurvey.js';
import { test as base } from '../support/fixtures.js';
import { getButton, getField, pressButton } from '../support/locators.js';
import { createUniqueImo, publishVessel } from '../support/sharedDatabase.js';
import { inspectScreen } from './inspectScreen.js';

const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
  { width: 820, height: 1180 },
  { width: 1180, height: 820 },
];

const { rows: PANAMAX_ROWS } = DEMO_VESSELS[2];

const test = base.extend({
  /** Waits for the button that identifies a screen, then inspects the screen. */
  inspectState: ({ page }, runTest, testInfo) =>
    runTest(async (name, buttonName = 'Back') => {
      await getButton(page, buttonName).first().waitFor();
      await inspectScreen(page, testInfo, name);
    }),
});

for (const viewport of VIEWPORTS) {
  test.describe(`at ${viewport.width} px`, () => {
    test.use({ viewport });

    test('the home screens fit and are accessible', async ({ page, inspectState }) => {
      await inspectState('home-empty', 'New survey');
      for (const survey of [EXTREME_SURVEY, buildRealLoading({ id: 'other', port: 'Santos' })]) {
        await importSurvey(page, survey);
        await page.goto('/');
      }
      await inspectState('home-list', 'New survey');
      await pressButton(page, 'More');
      await inspectState('home-menu', 'About');
      await pressButton(page, 'About');
      await inspectState('about');
    });

    test('the vessel screens fit and are accessible', async ({ page, context, inspectState }) => {
      const { imo } = await publishVessel();
      await publishVessel({ ...EXTREME_SURVEY.vesselSnapshot, imo });
      await searchVessel(page, imo);
      await inspectState('search-found', 'Revisions');
      await pressButton(page, 'Revisions');
      await page.getByRole('radio', { name: 'Revision 1' }).click();
      await inspectState('revisions', 'Publish again');
      await pressButton(page, 'Back');
      await pressButton(page, 'Edit');
      await inspectState('editor', 'Publish');
      await pressButton(page, /^Draft marks/);
      await inspectState('marks', 'Done');
      await pressButton(page, 'Done');
      await pressButton(page, /^Tanks/);
      await inspectState('tank-list', 'Done');
      await getButton(page, /^Calibration table.*soundings/)
        .first()
        .click();
      await inspectState('tank-table', 'Confirm');

      await page.goto('/vessels');
      await getField(page, 'IMO number').waitFor();
      await context.setOffline(true);
      await getField(page, 'IMO number').fill(createUniqueImo());
      await inspectState('search-offline', 'Add vessel');
    });

    test('the table screens fit and are accessible', async ({ page, inspectState }) => {
      await openNewVessel(page, { lbp: 217 });
      await pressButton(page, /^Hydrostatic table/);
      await inspectState('table-empty', 'Photograph');
      await readTableFile(page, 'no table');
      await inspectState('import-error', 'Paste');
      await pressButton(page, 'Back');

      const rows = PANAMAX_ROWS.filter(({ draft }) => draft < 7 || draft > 12).map((row) => ({
        ...row,
        displacement: Math.round(row.displacement + (row.draft === 15 ? 19000 : 20000)) + 0.5,
      }));
      await readTableFile(page, writeTableCsv(rows));
      await inspectState('review', 'Confirm');
      await confirmLcf(page);
      await pressButton(page, 'Confirm');
      await inspectState('table', 'Undo');
      await pressButton(page, 'Next fault');
      await inspectState('table-fault', /^Use \d/);
      await pressButton(page, 'Table options');
      await pressButton(page, 'Show curves');
      await inspectState('curves');
    });

    test('the photograph screens fit and are accessible', async ({ page, inspectState }) => {
      const routePromise = new Promise((resolve) => page.route('**/tables/recognise', resolve));
      await openNewVessel(page);
      await pressButton(page, /^Hydrostatic table/);
      await photographSamplePage(page);
      await inspectState('photo-progress', 'Cancel');
      await (await routePromise).abort();
      await inspectState('photo-failed', 'Try this photo again');

      const box = { x: 0.1, y: 0.4, width: 0.8, height: 0.03 };
      const rows = PANAMAX_ROWS.slice(0, 30).map((row, index) => ({
        ...row,
        box,
        doubtful: index === 2 ? ['tpc'] : [],
      }));
      await page.route('**/tables/recognise', (route) => route.fulfill({ json: { rows } }));
      await pressButton(page, 'Try this photo again');
      await inspectState('photo-review', 'Confirm');
      await pressButton(page, 'Next doubt');
      await inspectState('photo-cell', 'Done');
    });

    test('the entry screen fits and is accessible', async ({ page, inspectState }) => {
      await startSurvey(page);
      await inspectState('entry-empty', 'Final survey');
      await enterReading(
        page,
        buildReading({
          fwd: 9.125,
          aftS: 12.345,
          deductibles: [{ name: 'Ballast', tonnes: '29,297' }],
        }),
      );
      await inspectState('entry-ambiguous', '29297 t');
      await getField(page, 'Forward port').click();
      await inspectState('entry-outside', 'Add table rows');
      await pressButton(page, /^Date, time/);
      await pressButton(page, /^Calculation options/);
      await inspectState('entry-options');
    });

    test('the screens of a long survey fit and are accessible', async ({ page, inspectState }) => {
      await importSurvey(page, EXTREME_SURVEY);
      await page.reload();
      await inspectState('sheets', 'Report');
      await getField(page, 'Shore figure').scrollIntoViewIfNeeded();
      await inspectState('sheets-end', 'Report');
      await pressButton(page, 'Edit the readings');
      await inspectState('entry', 'Final survey');
      await page.getByText('How she floats').evaluate((element) => element.scrollIntoView());
      await inspectState('entry-working', 'Final survey');
      await pressButton(page, /^Ballast tanks/);
      await inspectState('tank-soundings', 'Done');
      await pressButton(page, 'Done');
      await pressButton(page, 'Calculation sheets');
      await pressButton(page, 'Report');
      await inspectState('report', 'Generate PDF');
      await pressButton(page, 'Sign: Surveyor');
      await inspectState('signature', 'Clear');
      await pressButton(page, 'Back');
      await pressButton(page, 'Generate PDF');
      await inspectState('preview', 'Share');
    });
  });
}
