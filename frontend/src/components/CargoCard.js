import {
  PHASES,
  buildCargoLines,
  calculateSurvey,
  findDoubtsInUse,
  formatCargoWeight,
  getCargoDirection,
} from '@quartermean/core';
import { View } from 'react-native';
import { useLayout } from '../hooks/useLayout.js';
import { colors, commonStyles } from '../theme.js';
import { Banner } from './Banner.js';
import { Card } from './Card.js';
import { Figure, Typography } from './Typography.js';
import { ValueList } from './ValueList.js';

export function CargoCard({ survey }) {
  const { hasLargeText } = useLayout();
  const { cargo, workings } = calculateSurvey(survey);
  const hasDoubts = PHASES.some(
    (phase) => findDoubtsInUse(survey.vesselSnapshot, workings[phase]).length > 0,
  );
  return (
    <Card title={survey.cargoName ? `Cargo: ${survey.cargoName}` : 'Cargo'} testID="cargo-card">
      <View testID="cargo-figure" style={commonStyles.spreadRow}>
        <Figure variant={hasLargeText ? 'figureLarge' : 'figureDisplay'}>
          {formatCargoWeight(cargo)}
        </Figure>
        <Typography variant="title" color={colors.accent}>
          {getCargoDirection(cargo)}
        </Typography>
      </View>
      {hasDoubts && <Banner tone="warning" message="Rests on a doubted table row" />}
      <ValueList items={buildCargoLines(survey)} variant="figure" />
    </Card>
  );
}
