import { PHASES, PHASE_LABELS, findResultBlocker } from '@quartermean/core';
import { Banner } from './Banner.js';

/** Says why each reading has no result, and leads to the field concerned. */
export function ResultBlockers({ survey, onOpenField }) {
  return PHASES.map((phase) => {
    const blocker = findResultBlocker(survey, phase);
    if (!blocker) return null;
    const { message, field, requiredRange } = blocker;
    return (
      <Banner
        key={phase}
        tone={requiredRange ? 'error' : 'warning'}
        title={`${PHASE_LABELS[phase]} survey: ${requiredRange ? 'Outside table' : 'not complete'}`}
        message={message}
        action={{
          label: 'Open',
          'aria-label': `Open the ${phase} survey`,
          onPress: () => onOpenField({ phase, field }),
        }}
      />
    );
  });
}
