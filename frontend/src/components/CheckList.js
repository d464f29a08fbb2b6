import { PHASE_LABELS, calculateSensitivity, formatTonnes } from '@quartermean/core';
import { tones } from '../theme.js';
import { Card } from './Card.js';
import { ListItem } from './ListItem.js';
import { Typography } from './Typography.js';
import { ValueList } from './ValueList.js';

function describeFinding({ phase, tonnes }) {
  const worth = tonnes !== null && `Worth about ${formatTonnes(tonnes, tonnes < 10 ? 1 : 0)}`;
  return [phase && `${PHASE_LABELS[phase]} survey`, worth].filter(Boolean).join(' · ');
}

function listSensitivities(survey, phase) {
  const sensitivity = calculateSensitivity(survey, phase);
  if (!sensitivity) return [];
  return [
    { label: `1 cm of ${phase} draft is worth`, text: formatTonnes(sensitivity.perCentimetre, 1) },
    { label: `0.001 of ${phase} density`, text: formatTonnes(sensitivity.perDensityPoint, 1) },
  ];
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
      <ValueList
        items={phases.flatMap((phase) => listSensitivities(survey, phase))}
        variant="figure"
      />
    </Card>
  );
}
