import { calculateShare } from '../arrays.js';

function normaliseLabel(label = '') {
  return label.toLowerCase().replace(/[^\p{L}\d]/gu, '');
}

/** Returns the share of `labels` that `otherLabels` repeats at the same index. */
export function calculateLabelAgreement(labels, otherLabels) {
  return calculateShare(
    labels.map((label) => normaliseLabel(label)),
    (label, index) => label !== '' && label === normaliseLabel(otherLabels[index]),
  );
}
