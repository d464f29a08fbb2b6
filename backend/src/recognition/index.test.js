import { HYDRO_COLUMN_NAMES } from '@quartermean/core';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { loadPage } from '../../../test/fixtures/pages/index.js';
import { createRecogniser } from './index.js';

const TIMEOUT_MS = 180_000;
vi.setConfig({ testTimeout: TIMEOUT_MS, hookTimeout: TIMEOUT_MS });

const recogniser = createRecogniser({ workerCount: 1, threadCount: 1, logger: console });
afterAll(() => recogniser.close());

function recogniseFixture({ image, lbp }, columnChoice) {
  return recogniser.recognise(image, { lbp, columnChoice });
}

function getPrintedValues({ draft, displacement, tpc, lcfAsPrinted, mtc }) {
  return { draft, displacement, tpc, lcfAsPrinted, mtc };
}

/** Paints over a rectangle of the page, given in pixels, with the colour of its paper. */
async function eraseRectangle(page, { left, top, width, height }) {
  const input = { create: { width, height, channels: 3, background: '#ddd2b8' } };
  return {
    ...page,
    image: await sharp(page.image).composite([{ input, left, top }]).png().toBuffer(),
  };
}

describe.each(['transposed', 'blurred', 'curled-two-blocks'])('the %s page', (name) => {
  const page = loadPage(name);
  let result;
  beforeAll(async () => {
    result = await recogniseFixture(page);
  });

  it('is read exactly', () => {
    expect(result.rows.map(getPrintedValues)).toEqual(page.rows.map(getPrintedValues));
  });

  it('has few doubtful cells', () => {
    const cellCount = result.rows.length * HYDRO_COLUMN_NAMES.length;
    expect(result.rows.flatMap(({ doubtful }) => doubtful).length / cellCount).toBeLessThan(0.1);
  });

  it('gets its LCF convention, or none if the note is illegible', () => {
    expect([page.lcfPrinted, null]).toContain(result.lcfPrinted);
  });

  it('has row boxes that run the way its rows do', () => {
    const areTall = result.rows.map(({ box }) => box.height > box.width);
    expect(new Set(areTall)).toEqual(new Set([name === 'transposed']));
  });
});

it('converts the LCF by the note on the page', async () => {
  const page = loadPage('curled-two-blocks');
  expect(await recogniseFixture(page)).toMatchObject({
    lcfPrinted: 'midships+aft',
    rows: page.rows,
  });
});

it.each([90, 180, 270])('reads a page that needs a turn of %i degrees', async (rotation) => {
  const page = loadPage('transposed');
  const image = await sharp(page.image).rotate(-rotation).png().toBuffer();
  const result = await recogniseFixture({ ...page, image });
  expect(result).toMatchObject({ image: { rotation }, rows: page.rows.map(getPrintedValues) });
});

it('marks hidden cells as doubtful', async () => {
  const page = await eraseRectangle(loadPage('blurred'), {
    left: 470,
    top: 1000,
    width: 160,
    height: 70,
  });
  const { rows } = await recogniseFixture(page);
  const trustedRows = rows.filter(({ doubtful }) => !doubtful.includes('displacement'));

  expect(rows).toHaveLength(page.rows.length);
  expect(trustedRows.length).toBeLessThanOrEqual(rows.length - 2);
  expect(page.rows.map((row) => row.displacement)).toEqual(
    expect.arrayContaining(trustedRows.map((row) => row.displacement)),
  );
});

it('reads the columns that the user chose', async () => {
  const columnChoice = { draft: 0, displacement: 2, tpc: 3, lcf: 6, mtc: 4 };
  const result = await recogniseFixture(loadPage('transposed'), columnChoice);
  expect(result.columns[2].header).toContain('MLD');
  expect(result.rows[0].displacement).toBe(53118);
});

it('rejects a column index that the page lacks', async () => {
  const columnChoice = { draft: 0, displacement: 1, tpc: 3, lcf: 6, mtc: 10 };
  await expect(recogniseFixture(loadPage('transposed'), columnChoice)).rejects.toMatchObject({
    status: 422,
  });
});

it('returns no rows for a page that lacks the hydrostatic columns', async () => {
  const page = await eraseRectangle(loadPage('blurred'), {
    left: 0,
    top: 0,
    width: 900,
    height: 2200,
  });
  expect(await recogniseFixture(page)).toMatchObject({
    rows: [],
    lcfPrinted: null,
    columnChoice: null,
  });
});

it('returns no rows for a blank picture', async () => {
  const image = await sharp({ create: { width: 1, height: 1, channels: 4, background: 'white' } })
    .png()
    .toBuffer();
  expect(await recogniser.recognise(image)).toMatchObject({ rows: [], columns: [] });
});

it('rejects a truncated picture with 422', async () => {
  const image = loadPage('blurred').image.subarray(0, 50_000);
  await expect(recogniser.recognise(image)).rejects.toMatchObject({ status: 422 });
});
