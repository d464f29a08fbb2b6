import { STATIONS } from '@quartermean/core';
import { View } from 'react-native';
import Svg, { G, Line, Rect, Text } from 'react-native-svg';
import { PROFILE, ShipProfile } from '../../components/index.js';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth.js';
import { colors, fonts } from '../../theme.js';
import { STATION_POSITIONS, getForwardSign, getSketchLength } from './markGeometry.js';

const MARGIN = 55;
const DRAWING_WIDTH = PROFILE.length + 2 * MARGIN;
const LABEL_HEIGHT = 28;

/** The whole ship, with her perpendiculars and the marks to scale. */
export function ShipOverview({ lbp, marks }) {
  const [width, handleLayout] = useMeasuredWidth();
  const scale = width / DRAWING_WIDTH;
  const keelY = 2 - PROFILE.top * scale;
  const getX = (fraction) => (MARGIN + fraction * PROFILE.length) * scale;
  const getY = (drawingY) => keelY + drawingY * scale;

  return (
    <View
      accessible
      role="img"
      aria-label="Side profile of the ship with her draft marks"
      onLayout={handleLayout}
    >
      <Svg width="100%" height={keelY + LABEL_HEIGHT}>
        <Rect
          y={getY(PROFILE.waterline)}
          width={width}
          height={6 - PROFILE.waterline * scale}
          fill={colors.water}
        />
        <G transform={`translate(${getX(0)} ${keelY}) scale(${scale})`}>
          <ShipProfile />
        </G>
        {STATIONS.map((station) => {
          const position = STATION_POSITIONS[station.key];
          const offset =
            (getForwardSign(station) * (marks[station.distanceField] ?? 0)) / getSketchLength(lbp);
          const [x, markX] = [getX(position), getX(position + offset)];
          return (
            <G key={station.key}>
              <Line
                x1={x}
                x2={x}
                y1={getY(PROFILE.deck) - 10}
                y2={keelY + 12}
                stroke={colors.secondary}
                strokeDasharray="3 2"
              />
              <Line
                x1={markX}
                x2={markX}
                y1={getY(PROFILE.deck) + 2}
                y2={keelY - 1}
                stroke={colors.accent}
                strokeWidth={4}
              />
              <Text
                x={x}
                y={keelY + 24}
                textAnchor="middle"
                fontFamily={fonts.semiBold}
                fontSize={12}
                fill={colors.secondary}
              >
                {station.reference}
              </Text>
            </G>
          );
        })}
      </Svg>
    </View>
  );
}
