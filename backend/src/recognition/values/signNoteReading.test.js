import { detectLcfConvention } from '@quartermean/core';
import { expect, it } from 'vitest';
import { readSignNotes, repairNote } from './signNoteReading.js';

const LBP = 180;
/** The LCF falls with draft, which suggests that + is forward. */
const COLUMNS = {
  draft: { values: [5, 6, 7] },
  lcf: { header: 'LCF', values: [2, 1.5, 1], hasDirectionLetters: false },
};

/** `texts` are the successive readings of one note. */
async function readConvention(texts) {
  const remainingTexts = [...texts];
  const ocr = {
    readText: async (_, regions) => regions.map(() => ({ text: remainingTexts.shift() })),
  };
  const notes = await readSignNotes({}, { noteRegions: [{}], columns: COLUMNS, lbp: LBP }, ocr);
  return detectLcfConvention(COLUMNS.lcf, { notes, lbp: LBP });
}

it.each([
  ['amidships,ositivefoward', 'amidships,positiveforward'],
  ['()=fore,(+)=aft', '(-)=fore,(+)=aft'],
  ['LCF (m), (-) aft', 'LCF (m), (-) aft'],
])('repairs %j to %j', (text, expected) => {
  expect(repairNote(text)).toBe(expected);
});

it('accepts one reading that agrees with the drift of the LCF', async () => {
  expect(await readConvention(['positive forward'])).toBe('midships+fwd');
});

it('accepts a note against the drift if every reading agrees', async () => {
  expect(await readConvention(['positive aft', 'positive aft', 'positive aft'])).toBe(
    'midships+aft',
  );
});

it('ignores a note against the drift that only one reading shows', async () => {
  expect(await readConvention(['forward (-)', 'forward', 'forward'])).toBeNull();
});
