import { expect, it } from 'vitest';
import { findBlockStarts } from './transposedGrid.js';

const LABELS = [
  'DRAFT MLD. [m]',
  'DRAFT EXT. [m]',
  'DISPL. S.W.',
  'DISPL. MLD.',
  'TPC',
  'LCF [m]',
  'MTC',
];

it('finds the second block despite misread labels', () => {
  const misreadLabels = [
    'DRAFTMD.(ml',
    'ORAFT EXT',
    'DISPL S.W. f',
    'DISPLMID',
    'IPC',
    'LCF',
    'MIC',
  ];
  expect(findBlockStarts([...LABELS, ...misreadLabels])).toEqual([0, 7]);
});

it('finds one block when no label repeats', () => {
  expect(findBlockStarts(LABELS)).toEqual([0]);
});
