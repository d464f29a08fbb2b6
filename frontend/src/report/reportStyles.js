import { METRICS, PAGE_MARGIN_POINTS, PAGE_RULE } from './pageLayout.js';

/** Uses rules and weight rather than fills, so that the report copies well in black and white. */
export const REPORT_STYLES = `
${PAGE_RULE}
* { box-sizing: border-box; margin: 0; }
body {
  font: ${METRICS.fontSize}px/${METRICS.lineHeight}px 'Helvetica Neue', Helvetica, Roboto, Arial, sans-serif;
  font-variant-numeric: tabular-nums;
  font-variant-ligatures: none;
  color: #0a0a0a;
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: none;
}
.page + .page { break-before: page; }
.row, .halves { break-inside: avoid; }

header { display: flex; gap: 20px; padding-bottom: ${METRICS.pageHeaderPadding}px; color: #374151; }
.letterhead {
  display: flex; align-items: flex-end; justify-content: space-between; gap: 20px;
  margin-bottom: 8px; padding-bottom: 6px; border-bottom: 3px solid #0033a0;
}
.letterhead img { max-width: 180px; max-height: 48px; }
.company { font-size: 13px; line-height: 16px; font-weight: bold; color: #0033a0; }
h1 { font-size: 24px; line-height: 32px; letter-spacing: 1px; text-transform: uppercase; }
h2, .overline { font-size: ${METRICS.smallFontSize}px; font-weight: bold; letter-spacing: 0.6px; text-transform: uppercase; }
h2 {
  display: flex; align-items: flex-end; height: ${METRICS.headingHeight - 2}px;
  margin-bottom: 2px; border-bottom: 1px solid #0a0a0a; color: #0033a0;
}

.halves { display: flex; gap: 20px; }
.halves > * { flex: 1; min-width: 0; }
.row { display: flex; padding: 1px 0; border-bottom: 1px solid #d1d5db; }
.label { flex: 1; min-width: 0; }
.unit { width: 50px; color: #4b5563; }
.value { width: ${METRICS.valueColumnWidth}px; text-align: right; }
.total .label, .total .value { font-weight: bold; }
.fact { justify-content: space-between; gap: 12px; }
.fact span { flex: none; color: #374151; }
.fact b { text-align: right; }
.detail { font-size: ${METRICS.smallFontSize}px; }
.detail span { flex: 1; text-align: right; white-space: nowrap; }
.named span:first-child { flex: 0 0 28%; text-align: left; white-space: normal; }
.header, .hint { color: #4b5563; }

.statement { padding-top: 12px; }
.cargo { align-items: center; margin-top: 8px; padding: 10px 14px; border: 2px solid #0a0a0a; }
.cargo .row:last-child { border-color: transparent; }
.figure { font-size: 36px; line-height: 42px; font-weight: bold; white-space: nowrap; }
.text { white-space: pre-wrap; }

.signature { height: ${METRICS.signatureAreaHeight}px; padding: 6px 0; border-bottom: 1px solid #0a0a0a; }
.signature svg { width: 70%; height: 100%; fill: none; stroke: #0a0a0a; stroke-linecap: round; stroke-linejoin: round; }
.signatory { display: flex; gap: 8px; padding-top: ${METRICS.rowPadding}px; }

@media screen {
  body { background: #e5e7eb; }
  .page { width: 210mm; min-height: 297mm; margin: 16px auto; padding: ${PAGE_MARGIN_POINTS}pt; background: #fff; }
}
`;
