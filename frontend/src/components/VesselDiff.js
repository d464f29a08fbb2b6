import {
  HYDRO_COLUMNS,
  diffVessels,
  formatExactNumber,
  formatSignedNumber,
} from '@quartermean/core';
import { useMemo } from 'react';
import { Card } from './Card.js';
import { ValueList } from './ValueList.js';

function listChanges({ fields, rows }) {
  const largest = rows.largestDisplacementDifference;
  const alteredLabels = rows.alteredColumns.map((column) => HYDRO_COLUMNS[column].label).join(', ');
  return [
    ...fields.map(({ label, before, after }) => ({
      label,
      text: `${before ?? 'none'} → ${after ?? 'none'}`,
    })),
    { label: 'Rows added', text: rows.addedCount },
    { label: 'Rows removed', text: rows.removedCount },
    { label: 'Rows altered', text: rows.alteredCount && `${rows.alteredCount} (${alteredLabels})` },
    {
      label: 'Largest displacement difference',
      text:
        largest &&
        `${formatSignedNumber(largest.tonnes, 1)} t at ${formatExactNumber(largest.draft, 2)} m`,
    },
  ];
}

export function VesselDiff({ title = 'What changes', before, after }) {
  const changes = useMemo(() => listChanges(diffVessels(before, after)), [before, after]);
  return (
    <Card title={title} testID="vessel-diff">
      <ValueList items={changes} />
    </Card>
  );
}
