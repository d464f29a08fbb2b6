import {
  describeCoverage,
  findLikelyLcfError,
  formatCount,
  formatImo,
  getTableDoubts,
  listMarkPositions,
  listParticulars,
} from '@quartermean/core';
import { View } from 'react-native';
import { formatTimestamp } from '../lib/dates.js';
import { commonStyles } from '../theme.js';
import { Badge } from './Badge.js';
import { Banner } from './Banner.js';
import { Card } from './Card.js';
import { Typography } from './Typography.js';
import { ValueList } from './ValueList.js';

export const SOURCE_BADGES = {
  shared: { label: 'Shared', tone: 'success' },
  local: { label: 'Local', tone: 'neutral' },
};

function describePublication({ source, publishedAt, revision }) {
  if (!publishedAt) return 'Not from the shared database';
  const publication = `${formatTimestamp(publishedAt)}, revision ${revision ?? 1}`;
  return source === 'shared' ? publication : `${publication}, since edited here`;
}

function listTableFacts(vessel) {
  const doubtCount = getTableDoubts(vessel.rows).length;
  return [
    {
      label: 'Table',
      text: `${describeCoverage(vessel.rows)}, ${formatCount(vessel.rows.length, 'row')}`,
    },
    doubtCount > 0
      ? { label: 'Audit', text: formatCount(doubtCount, 'doubted cell'), tone: 'warning' }
      : { label: 'Audit', text: 'No doubts', tone: 'success' },
    { label: 'Published', text: describePublication(vessel) },
  ];
}

/** `children` are the card's actions. */
export function VesselCard({ vessel, children }) {
  const lcfError = findLikelyLcfError(vessel);
  const details = [
    ...listParticulars(vessel),
    ...listMarkPositions(vessel),
    { label: 'Tanks', text: vessel.tanks.length },
  ];
  return (
    <Card testID="vessel-card">
      <View style={commonStyles.spreadRow}>
        <Typography variant="overline">{formatImo(vessel.imo)}</Typography>
        <Badge {...SOURCE_BADGES[vessel.source]} />
      </View>
      <Typography variant="title">{vessel.name}</Typography>
      <ValueList items={listTableFacts(vessel)} />
      {lcfError && <Banner tone="warning" message={lcfError.message} />}
      {children}
      <ValueList items={details} />
    </Card>
  );
}
