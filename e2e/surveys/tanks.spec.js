import { buildReading } from '../../test/builders.js';
import { enterReading, startSurvey } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';
import { fillFields, getByTestId, getText, pressButton } from '../support/locators.js';
import { printReport } from '../support/pdf.js';

const MARKS_AT_PERPENDICULARS = { fwdDist: 0, midDist: 0, aftDist: 0 };

/** Volume = 10 + 50 × sounding − 4 × trim. */
const CALIBRATION = {
  soundings: [0, 2, 4],
  trims: [0, 2],
  volumes: [
    [10, 2],
    [110, 102],
    [210, 202],
  ],
};

const TANKS = Array.from({ length: 20 }, (_, index) => ({
  id: `tank-${index + 1}`,
  name: `Tank ${index + 1}`,
  kind: index < 18 ? 'ballast' : 'freshWater',
  capacity: 220,
  calibration: index < 10 ? CALIBRATION : null,
}));

async function enableTanks(page, labels) {
  await pressButton(page, /^Tank by tank/);
  for (const label of labels)
    await page.getByRole('switch', { name: `${label} tank by tank` }).click();
}

/*
 * Worked independently, on a box hull of 2,000 t per metre:
 *   tanks 1–10   3 m at 1 m trim: 156 m³ × 10 × 1.020 = 1591.2 t
 *   tanks 11–14  full: 220 m³ × 4 × 1.020              =  897.6 t
 *   tank 15      100 m³ × 1.010                        =  101.0 t    ballast 2589.8 t
 *   initial net  11000 − 2589.8 − 140 fresh water      = 8270.2 t    constant 270.2 t
 *   final net    18000 − 60 m³ × 1.020 − 140           = 17798.8 t   cargo 9528.6 t
 */
test('a loading with 20 tanks, a constant and a shore figure reaches the PDF', async ({
  page,
}, testInfo) => {
  await startSurvey(page, {
    marks: MARKS_AT_PERPENDICULARS,
    tanks: TANKS,
    lightship: 8000,
    declaredConstant: 250,
  });
  await enterReading(page, buildReading({ fwd: 5, mid: 5.5, aft: 6 }));
  await enableTanks(page, ['Ballast', 'Fresh water']);
  const selectMode = (number, mode) =>
    page
      .getByRole('radiogroup', { name: `Tank ${number} entry` })
      .getByRole('radio', { name: mode })
      .click();

  await pressButton(page, /^Ballast tanks/);
  await fillFields(page, { 'One density for all tanks': '1.020' });
  await pressButton(page, 'Set in every tank');
  for (let number = 1; number <= 10; number += 1)
    await fillFields(page, { [`Tank ${number} sounding`]: 3 });
  for (let number = 11; number <= 14; number += 1) await selectMode(number, 'Full');
  await fillFields(page, { 'Tank 15 volume': 100, 'Tank 15 density': '1.010' });
  await expect(getByTestId(page, 'tank-total')).toHaveText('—');
  await pressButton(page, 'The rest are empty');
  await pressButton(page, 'Done');
  await pressButton(page, /^Fresh water tanks/);
  await fillFields(page, { 'Tank 19 volume': 80, 'Tank 20 volume': 60 });
  await pressButton(page, 'Done');

  await pressButton(page, 'Final survey');
  await enterReading(page, buildReading({ fwd: 9 }));
  await pressButton(page, 'Copy from initial');
  await pressButton(page, /^Ballast tanks/);
  await fillFields(page, { 'Tank 1 sounding': 1 });
  for (let number = 2; number <= 15; number += 1) await selectMode(number, 'Empty');
  await pressButton(page, 'Done');

  await pressButton(page, 'Sheets');
  await pressButton(page, /^Cargo name and shore figure/);
  await fillFields(page, { 'Cargo name': 'Wheat', 'Shore figure': 9500 });
  await pressButton(page, 'Report');
  await expect(getText(page, 'Nothing unusual found')).toBeVisible();

  const pdfText = (await printReport(page, testInfo.outputPath('report.pdf')))
    .map(({ text }) => text)
    .join(' ');
  for (const expected of [
    '9528.600 t',
    'Ballast t 2589.800 61.200',
    'Constant, initial survey 270.200 t',
    '+28.600 t',
    '+0.30 %',
    'Tank 10 3.00 156.000 1.0200 159.120',
    'Tank 20',
    'Wheat',
  ]) {
    expect(pdfText).toContain(expected);
  }
});

test('a tank and its table in centimetres are added from a survey', async ({ page }) => {
  await startSurvey(page, { marks: MARKS_AT_PERPENDICULARS });
  await enterReading(page, buildReading({ fwd: 5, mid: 5.5, aft: 6 }));
  await enableTanks(page, ['Ballast']);
  await pressButton(page, /^Ballast tanks/);
  await pressButton(page, 'Add tanks');
  await pressButton(page, 'Add tank');
  await pressButton(page, /^Calibration table/);
  await fillFields(page, {
    'Or put the text here': 'Sounding\t0\t-2\n0\t10\t2\n200\t110\t102\n400\t210\t202',
  });
  await pressButton(page, 'Read table');
  await pressButton(page, 'Confirm');
  await page.getByRole('radio', { name: 'cm' }).click();
  await page.getByRole('radio', { name: 'Minus' }).click();
  await pressButton(page, 'Save tank table');
  await pressButton(page, 'Save and return to survey');

  await fillFields(page, { 'WBT 1 P sounding': 3, 'WBT 1 P density': 1 });
  await expect(getByTestId(page, 'tank-total')).toHaveText('156.000 t');
});

test('"The rest are empty" leaves a tank with a refused sounding unweighed', async ({ page }) => {
  await startSurvey(page, { tanks: TANKS });
  await enableTanks(page, ['Ballast']);
  await pressButton(page, /^Ballast tanks/);
  await fillFields(page, { 'Tank 1 sounding': 125 });
  await pressButton(page, 'The rest are empty');
  await expect(getText(page, '17 of 18 tanks')).toBeVisible();
});
