import {
  buildCargoLines,
  calculateSurvey,
  formatDate,
  formatCargoWeight,
  getCargoDirection,
  listIdentifiers,
  listParticulars,
} from '@quartermean/core';
import { HALF_WIDTH, estimateRowHeight } from './blocks.js';
import { markup } from './markup.js';
import { CONTENT_SIZE, METRICS } from './pageLayout.js';
import { FINDING_STATEMENT } from './reportText.js';
import { countLines } from './textWrapping.js';

const FACT_VALUE_WIDTH = HALF_WIDTH - 120;

function renderFacts(facts) {
  return markup`<div>${facts.map(({ label, text }) => markup`<div class="row fact"><span>${label}</span><b>${text}</b></div>`)}</div>`;
}

function estimateFactsHeight(facts) {
  return facts.reduce(
    (height, { text }) => height + estimateRowHeight([[text, FACT_VALUE_WIDTH]]),
    0,
  );
}

function createLetterhead({ company, logo }) {
  return {
    content: markup`<div class="letterhead">
      <div><div class="company">${company}</div><h1>Draft survey report</h1></div>
      ${logo && markup`<img alt="Company logo" src="data:image/png;base64,${logo.pngBase64}">`}
    </div>`,
    height: 50 + 16 * countLines(company, 400, 13),
  };
}

function createParticulars(survey) {
  const vessel = survey.vesselSnapshot;
  const surveyFacts = [
    ...listIdentifiers(vessel),
    { label: 'Port', text: survey.port },
    { label: 'Date', text: formatDate(survey.date) },
    { label: 'Cargo', text: survey.cargoName },
    { label: 'Surveyor', text: survey.surveyor },
  ];
  const facts = [...surveyFacts, ...listParticulars(vessel)].filter(({ text }) => text);
  const middle = Math.ceil(facts.length / 2);
  const halves = [facts.slice(0, middle), facts.slice(middle)];
  return {
    content: markup`<div class="halves">${halves.map(renderFacts)}</div>`,
    height: Math.max(...halves.map(estimateFactsHeight)),
  };
}

function createStatement() {
  return {
    content: markup`<p class="statement">${FINDING_STATEMENT}</p>`,
    height: 12 + estimateRowHeight([[FINDING_STATEMENT, CONTENT_SIZE.width]]),
  };
}

function createCargoFigure(survey) {
  const { cargo } = calculateSurvey(survey);
  const lines = buildCargoLines(survey);
  return {
    content: markup`<div class="halves cargo">
      <div><div class="overline">Cargo ${getCargoDirection(cargo)}</div><div class="figure">${formatCargoWeight(cargo)}</div></div>
      ${renderFacts(lines)}
    </div>`,
    height: 32 + Math.max(METRICS.lineHeight + 42, estimateFactsHeight(lines)),
  };
}

export function createSummarySection(survey) {
  return {
    blocks: [
      createLetterhead(survey),
      createParticulars(survey),
      createStatement(),
      createCargoFigure(survey),
    ],
  };
}
