import { describeList, describeSag, describeTrim } from '@quartermean/core';
import { memo } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { Card, Typography } from '../../components/index.js';
import { clampMagnitude } from '../../lib/clampMagnitude.js';
import { colors } from '../../theme.js';

const OUTLINE = {
  fill: colors.card,
  stroke: colors.primary,
  strokeWidth: 1.2,
  strokeLinejoin: 'round',
};
const SECTION = 'M-26 -12 H-16 V-32 H16 V-12 H26 V10 Q26 16 20 16 H-20 Q-26 16 -26 10 Z';

/** The hull about its centre, bow to the right. `bend` lowers the midships of deck and keel. */
function createHullPath(bend) {
  return `M-104 -10 H-96 V-28 H-80 V-10 Q0 ${bend - 10} 88 -10 L90 -14 H108 L98 12 Q0 ${bend + 12} -92 12 L-104 0 Z`;
}

/** Draws trim, hog or sag, and list, all exaggerated. */
export const AttitudeCard = memo(function AttitudeCard({ trim, sag, listAngle }) {
  const hasList = listAngle !== null;
  const description = [
    `Trim: ${describeTrim(trim)}`,
    `Hog or sag: ${describeSag(sag)}`,
    hasList && `List, from astern: ${describeList(listAngle)}`,
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <Card title="How she floats">
      <View aria-hidden>
        <Svg width="100%" height={84} viewBox="0 0 320 84">
          <Rect x={-400} y={48} width={1120} height={36} fill={colors.water} />
          <G
            transform={`translate(${hasList ? 118 : 160} 46) rotate(${clampMagnitude(-2 * trim, 7)})`}
          >
            <Path d={createHullPath(clampMagnitude(80 * sag, 18))} {...OUTLINE} />
          </G>
          {hasList && (
            <G transform={`translate(280 46) rotate(${clampMagnitude(14 * listAngle, 20)})`}>
              <Path d={SECTION} {...OUTLINE} />
            </G>
          )}
          <Path d="M-400 48 H720" stroke={colors.accent} />
        </Svg>
      </View>
      <Typography variant="caption">{description}</Typography>
    </Card>
  );
});
