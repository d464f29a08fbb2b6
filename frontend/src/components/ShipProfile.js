import { G, Path, Rect } from 'react-native-svg';
import { colors } from '../theme.js';

/** Drawing units: AP at x = 0, FP at x = `length`, keel at y = 0, up is negative. Bow to the right. */
export const PROFILE = { length: 1000, deck: -104, waterline: -64, top: -250 };

const HULL =
  'M-34 -112 H150 V-104 H905 L917 -126 H1030 C1016 -104 1001 -84 1000 -64 C1000 -54 1004 -50 1014 -47 ' +
  'C1042 -40 1040 -2 1004 0 H74 C52 0 44 -10 40 -22 L30 -25 V-33 L42 -36 C44 -52 24 -60 0 -64 L-34 -72 Z';
const RUDDER = 'M-17 -67 L9 -62 L6 -4 H-13 Z';
const PROPELLER =
  'M24 -29 C14 -42 18 -53 24 -53 C30 -53 31 -40 24 -29 C17 -18 18 -5 24 -5 C30 -5 34 -16 24 -29 Z';
const FUNNEL = 'M2 -112 L8 -196 H42 L48 -112 Z';
const ACCOMMODATION = 'M56 -112 V-192 H66 V-214 H140 L134 -192 V-112 Z';
const WINDOWS = 'M78 -203 H130 M68 -176 H124 M68 -156 H124 M68 -136 H124';
const MASTS = 'M100 -214 V-250 M88 -236 H112 M975 -126 V-190 M965 -172 H985';
const HATCH_POSITIONS = [172, 320, 468, 616, 764];
const CRANE_POSITIONS = [294, 442, 590, 738];

/** The side view of a geared bulk carrier, for use inside an Svg. */
export function ShipProfile() {
  const outline = {
    stroke: colors.primary,
    strokeWidth: 1,
    strokeLinejoin: 'round',
    vectorEffect: 'non-scaling-stroke',
  };
  return (
    <G>
      <Path d={FUNNEL} fill={colors.primary} {...outline} />
      <Path d={ACCOMMODATION} fill={colors.card} {...outline} />
      <Path d={WINDOWS} stroke={colors.secondary} strokeWidth={6} strokeDasharray="7 5" />
      <Path d={MASTS} {...outline} />
      {HATCH_POSITIONS.map((x) => (
        <Rect
          key={x}
          x={x}
          y={PROFILE.deck - 14}
          width={110}
          height={14}
          fill={colors.card}
          {...outline}
        />
      ))}
      {CRANE_POSITIONS.map((x) => (
        <Path
          key={x}
          d={`M${x} ${PROFILE.deck} v-84 h14 v84 Z m14 -58 l104 -8 l-104 -18`}
          fill="none"
          {...outline}
        />
      ))}
      <Path d={`${RUDDER} ${PROPELLER}`} fill={colors.rule} {...outline} />
      <Path d={HULL} fill={colors.inset} {...outline} />
    </G>
  );
}
