import {
  HYDRO_COLUMNS,
  containsDraft,
  formatExactNumber,
  getCoveredRanges,
} from '@quartermean/core';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect, Text } from 'react-native-svg';
import { Card } from '../../components/index.js';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth.js';
import { colors, fonts, tones } from '../../theme.js';

const PLOT = { left: 72, right: 8, top: 8, bottom: 128 };
const HEIGHT = 148;
const AXIS_LABEL = { fontFamily: fonts.mono, fontSize: 12, fill: colors.secondary };

function createScale([min, max], [start, end]) {
  return (value) => start + (max === min ? 0.5 : (value - min) / (max - min)) * (end - start);
}

/** Plots one column against draft. Holes are shaded, and `doubtedRows` are circled. */
export function CurveChart({ rows, column, doubtedRows }) {
  const [width, handleLayout] = useMeasuredWidth();
  const { label, range } = HYDRO_COLUMNS[column];
  const values = rows.map((row) => row[column]);
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const [firstDraft, lastDraft] = [rows[0].draft, rows.at(-1).draft];
  const getX = createScale([firstDraft, lastDraft], [PLOT.left, width - PLOT.right]);
  const getY = createScale([min, max], [PLOT.bottom, PLOT.top]);

  const ranges = getCoveredRanges(rows);
  const formatPoint = (row) => `${getX(row.draft).toFixed(1)} ${getY(row[column]).toFixed(1)}`;
  const segments = ranges.map((covered) =>
    rows.filter(({ draft }) => containsDraft(covered, draft)),
  );
  const path = segments.map((segment) => `M${segment.map(formatPoint).join('L')}`).join('');
  const getBand = (from, to) => ({
    x: getX(from),
    width: getX(to) - getX(from),
    y: PLOT.top,
    height: PLOT.bottom - PLOT.top,
  });

  return (
    <Card title={column === 'lcf' ? 'LCF, + forward' : label}>
      <View
        accessible
        role="img"
        aria-label={`${label} from ${min} to ${max} ${range.unit}`}
        onLayout={handleLayout}
      >
        <Svg width="100%" height={HEIGHT}>
          <Rect {...getBand(firstDraft, lastDraft)} fill={colors.rule} />
          {ranges.map(({ from, to }) => (
            <Rect key={from} {...getBand(from, to)} fill={tones.info.background} />
          ))}
          <Path
            d={path}
            fill="none"
            stroke={colors.accent}
            strokeWidth={2}
            strokeLinejoin="round"
          />
          {doubtedRows.map((row) => (
            <Circle
              key={row.draft}
              cx={getX(row.draft)}
              cy={getY(row[column])}
              r={6}
              fill="none"
              stroke={tones.warning.color}
              strokeWidth={2.5}
            />
          ))}
          <Text x={PLOT.left - 6} y={PLOT.top + 8} textAnchor="end" {...AXIS_LABEL}>
            {formatExactNumber(max)}
          </Text>
          <Text
            x={PLOT.left - 6}
            y={(PLOT.top + PLOT.bottom) / 2 + 4}
            textAnchor="end"
            {...AXIS_LABEL}
          >
            {range.unit}
          </Text>
          <Text x={PLOT.left - 6} y={PLOT.bottom} textAnchor="end" {...AXIS_LABEL}>
            {formatExactNumber(min)}
          </Text>
          <Text
            x={PLOT.left}
            y={HEIGHT - 4}
            {...AXIS_LABEL}
          >{`${formatExactNumber(firstDraft, 2)} m`}</Text>
          <Text
            x={width - PLOT.right}
            y={HEIGHT - 4}
            textAnchor="end"
            {...AXIS_LABEL}
          >{`${formatExactNumber(lastDraft, 2)} m`}</Text>
        </Svg>
      </View>
    </Card>
  );
}
