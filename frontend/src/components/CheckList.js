import { PHASE_LABELS, calculateSensitivity, formatTonnes } from '@quartermean/core';
import { tones } from '../theme.js';
import { Card } from './Card.js';
import { ListItem } from './ListItem.js';
import { Typography } from './Typography.js';

function describeFinding({ phase, tonnes }) {
  const worth = tonnes !== null && `Worth about ${formatTonnes(tonnes, tonnes < 10 ? 1 : 0)}`;
  return [phase && `${PHASE_LABELS[phase]} survey`, worth].filter(Boolean).join(' · ');
}

function SensitivityNote({ survey, phase }) {
  const sensitivity = calculateSensitivity(survey, phase);
  if (!sensitivity) return null;
  const [draft, density] = [sensitivity.perCentimetre, sensitivity.perDensityPoint].map((tonnes) =>
    formatTonnes(tonnes, 1),
  );
  return (
    <Typography variant="caption">{`${PHASE_LABELS[phase]}: 1 cm of draft is worth ${draft}, and 0.001 of density ${density}.`}</Typography>
  );
}

/** Lists findings from core's runChecks, and the sensitivity of each of `phases`. */
export function CheckList({ title, survey, phases, findings, onOpenFinding }) {
  return (
    <Card title={title} testID="checks">
      {findings.length === 0 && (
        <Typography variant="label" tone="success">
          Nothing unusual found
        </Typography>
      )}
      {findings.map((finding) => (
        <ListItem
          key={`${finding.phase}-${finding.code}`}
          icon={tones.warning.icon}
          iconColor={tones.warning.color}
          title={finding.message}
          detail={describeFinding(finding)}
          onPress={() => onOpenFinding(finding)}
        />
      ))}
      {phases.map((phase) => (
        <SensitivityNote key={phase} survey={survey} phase={phase} />
      ))}
    </Card>
  );
}
