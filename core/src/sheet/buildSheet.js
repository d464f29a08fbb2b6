import { NO_VALUE } from '../numbers/formatting.js';
import { PHASES, getReadingContext } from '../survey/calculateSurvey.js';
import { defineDeductibleSection } from './deductibleSection.js';
import { DISPLACEMENT_SECTION, defineTableSection } from './displacementSections.js';
import { DRAFT_SECTIONS } from './draftSections.js';

function buildLines(definitions, columns) {
  return definitions
    .filter(({ isVisible }) => !isVisible || columns.some(isVisible))
    .map(({ key, label, unit = '', isText = false, isTotal = false, getText }) => ({
      key,
      label,
      unit,
      isText,
      isTotal,
      texts: columns.map((column) => getText(column) || NO_VALUE),
    }));
}

/**
 * Builds the formatted lines that the live working, the calculation sheets and the PDF all show.
 * Each line has one entry in `texts` for each of `phases`.
 *
 * @returns {{ title: string, lines: { key, label, unit, isText, isTotal, texts }[] }[]}
 */
export function buildSheet(survey, phases = PHASES) {
  const columns = phases.map((phase) => getReadingContext(survey, phase));
  const sections = [
    ...DRAFT_SECTIONS,
    defineTableSection(columns),
    DISPLACEMENT_SECTION,
    defineDeductibleSection(columns),
  ];
  return sections
    .map(({ title, lines }) => ({ title, lines: buildLines(lines, columns) }))
    .filter(({ lines }) => lines.length > 0);
}
