import { listSignatories } from '@quartermean/core';
import { createSignatureDrawing } from '../lib/signatureStrokes.js';
import { HALF_WIDTH, createHeading, estimateRowHeight } from './blocks.js';
import { markup } from './markup.js';
import { METRICS } from './pageLayout.js';

function renderSignature(signature) {
  const { viewBox, path, strokeWidth } = createSignatureDrawing(signature);
  return markup`<svg role="img" aria-label="Signature" viewBox="${viewBox}" preserveAspectRatio="xMinYMid"><path d="${path}" stroke-width="${strokeWidth}"/></svg>`;
}

export function createSignatureSection(survey) {
  const signatories = listSignatories(survey);
  const halves = signatories.map(
    ({ title, name, role, signature }) => markup`<div>
      ${createHeading(title).content}
      <div class="signature">${signature && renderSignature(signature)}</div>
      <div class="signatory"><span class="label"><b>${name}</b><br>${role}</span><span class="hint">Signature and stamp</span></div>
    </div>`,
  );
  const namesHeight = estimateRowHeight(
    signatories.map(({ name, role }) => [`${name}\n${role} `, HALF_WIDTH - 125]),
  );
  const height = METRICS.headingHeight + METRICS.signatureAreaHeight + namesHeight;
  return { blocks: [{ content: markup`<div class="halves">${halves}</div>`, height }] };
}
