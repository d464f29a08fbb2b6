import { formatDate, formatImo } from '@quartermean/core';
import { createTextSection, estimateRowHeight } from './blocks.js';
import { markup, trustMarkup } from './markup.js';
import { CONTENT_SIZE, METRICS, PREVIEW_WIDTH } from './pageLayout.js';
import { paginateSections } from './paginate.js';
import { REPORT_STYLES } from './reportStyles.js';
import { describeDoubts, describeMethod } from './reportText.js';
import { createSheetSections } from './sheetSections.js';
import { createSignatureSection } from './signatureSection.js';
import { createSummarySection } from './summarySection.js';

const PAGE_NUMBER_WIDTH = 100;

function listSections(survey) {
  return [
    createSummarySection(survey),
    createTextSection('Note on the table', describeDoubts(survey)),
    ...createSheetSections(survey),
    createTextSection('Remarks', survey.remarks.trim()),
    createTextSection('Method', describeMethod(survey)),
    createSignatureSection(survey),
  ].filter(Boolean);
}

function renderPages(survey) {
  const { name, imo } = survey.vesselSnapshot;
  const runningTitle = [name, imo && formatImo(imo), formatDate(survey.date)]
    .filter(Boolean)
    .join(' · ');
  const headerHeight =
    estimateRowHeight([[runningTitle, CONTENT_SIZE.width - PAGE_NUMBER_WIDTH]]) +
    METRICS.pageHeaderPadding;
  const pages = paginateSections(listSections(survey), CONTENT_SIZE.height - headerHeight);

  return pages.map(
    (blocks, index) => markup`<section class="page">
      <header><span class="label">${runningTitle}</span><span>Page ${index + 1} of ${pages.length}</span></header>
      ${blocks.map(({ content }) => content)}</section>`,
  );
}

/** Returns the report as one self-contained HTML document, for both the preview and the PDF. */
export function buildReportHtml(survey) {
  return markup`<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=${PREVIEW_WIDTH}">
<meta name="format-detection" content="telephone=no">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
<style>${trustMarkup(REPORT_STYLES)}</style>
<title>Draft survey report: ${survey.vesselSnapshot.name}</title>
</head>
<body>${renderPages(survey)}</body>
</html>`.text;
}
