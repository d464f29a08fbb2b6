import Svg, { Circle, G, Line, Rect, Text } from 'react-native-svg';
import { PROFILE, ShipProfile } from '../../components/index.js';
import { colors, fonts } from '../../theme.js';
import { STATION_POSITIONS, getSketchLength, getSliderLimit } from './markGeometry.js';

export const TRACK_INSET = 16;

const VERTICAL_SCALE = 0.8;
const KEEL_Y = 110;
const TRACK_Y = 136;
const LABEL_Y = 166;
const HEIGHT = 170;

const getY = (drawingY) => KEEL_Y + drawingY * VERTICAL_SCALE;

/** Draws the hull around one station, with the mark at `markX` and the slider's track below it. */
export function MarkCloseUp({ station, lbp, width, pointsPerMetre, markX }) {
  const centreX = width / 2;
  const shipWidth = getSketchLength(lbp) * pointsPerMetre;
  const aftPerpendicularX = centreX - STATION_POSITIONS[station.key] * shipWidth;
  const label = { y: LABEL_Y, fontFamily: fonts.semiBold, fontSize: 12, fill: colors.secondary };
  const limit = getSliderLimit(lbp);

  return (
    <Svg width="100%" height={HEIGHT}>
      <Rect
        y={getY(PROFILE.waterline)}
        width={width}
        height={KEEL_Y + 6 - getY(PROFILE.waterline)}
        fill={colors.water}
      />
      <G
        transform={`translate(${aftPerpendicularX} ${KEEL_Y}) scale(${shipWidth / PROFILE.length} ${VERTICAL_SCALE})`}
      >
        <ShipProfile />
      </G>
      <Line
        x1={centreX}
        x2={centreX}
        y1={0}
        y2={TRACK_Y + 16}
        stroke={colors.secondary}
        strokeDasharray="4 3"
      />
      <Line
        x1={TRACK_INSET}
        x2={width - TRACK_INSET}
        y1={TRACK_Y}
        y2={TRACK_Y}
        stroke={colors.muted}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Line
        x1={centreX}
        x2={markX}
        y1={TRACK_Y}
        y2={TRACK_Y}
        stroke={colors.accent}
        strokeWidth={5}
      />
      <Line
        x1={markX}
        x2={markX}
        y1={KEEL_Y}
        y2={getY(PROFILE.deck) + 6}
        stroke={colors.accent}
        strokeWidth={14}
        strokeDasharray="3 6"
      />
      <Line
        x1={markX}
        x2={markX}
        y1={TRACK_Y}
        y2={getY(PROFILE.deck) + 6}
        stroke={colors.accent}
        strokeWidth={2}
      />
      <Circle
        cx={markX}
        cy={TRACK_Y}
        r={14}
        fill={colors.accent}
        stroke={colors.card}
        strokeWidth={2}
      />
      <Text x={2} {...label}>{`${limit} m aft`}</Text>
      <Text x={centreX} textAnchor="middle" {...label} fill={colors.primary}>
        {station.reference}
      </Text>
      <Text x={width - 2} textAnchor="end" {...label}>{`${limit} m forward`}</Text>
    </Svg>
  );
}
