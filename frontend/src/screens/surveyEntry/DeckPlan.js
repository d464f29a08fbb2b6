import Svg, { Line, Path, Rect } from 'react-native-svg';
import { colors } from '../../theme.js';

const HULL =
  'M40 1 C62 10 73 36 73 62 V268 C73 284 67 296 62 299 H18 C13 296 7 284 7 268 V62 C7 36 18 10 40 1 Z';
const HATCH_POSITIONS = [46, 86, 126, 166, 206];

/** The ship from above, bow up, so that port is on the left. */
export function DeckPlan() {
  const outline = { stroke: colors.primary, vectorEffect: 'non-scaling-stroke' };
  return (
    <Svg width="100%" height="100%" viewBox="0 0 80 300" preserveAspectRatio="none">
      <Path d={HULL} fill={colors.inset} strokeWidth={1.5} {...outline} />
      <Line x1={17} x2={63} y1={28} y2={28} {...outline} />
      {HATCH_POSITIONS.map((y) => (
        <Path key={y} d={`M20 ${y} h40 v31 h-40 Z m20 0 v31`} fill={colors.card} {...outline} />
      ))}
      <Path d="M7 248 H73 V255 H62 V274 H18 V255 H7 Z" fill={colors.card} {...outline} />
      <Rect x={33} y={279} width={14} height={13} rx={4} fill={colors.primary} />
    </Svg>
  );
}
