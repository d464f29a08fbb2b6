import {
  PHASES,
  PHASE_LABELS,
  calculateSurvey,
  describeCargo,
  formatTonnes,
} from '@quartermean/core';
import { Card } from './Card.js';
import { ValueList } from './ValueList.js';

/** Compares the figures of two versions of a survey. */
export function SnapshotEffect({ before, after }) {
  function compareFigure(label, formatFigure) {
    const [oldText, newText] = [before, after].map((survey) =>
      formatFigure(calculateSurvey(survey)),
    );
    return {
      label,
      text: oldText === newText ? `${oldText} (no change)` : `${oldText} → ${newText}`,
    };
  }

  const items = [
    ...PHASES.map((phase) =>
      compareFigure(`${PHASE_LABELS[phase]} net`, ({ workings }) =>
        formatTonnes(workings[phase].netDisplacement),
      ),
    ),
    compareFigure('Cargo', ({ cargo }) => describeCargo(cargo)),
  ];
  return (
    <Card title="Effect on this survey">
      <ValueList items={items} />
    </Card>
  );
}
