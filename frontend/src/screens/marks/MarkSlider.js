import { describeMarkPosition, roundToDecimals } from '@quartermean/core';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth.js';
import { clampMagnitude } from '../../lib/clampMagnitude.js';
import { radii } from '../../theme.js';
import { MarkCloseUp, TRACK_INSET } from './MarkCloseUp.js';
import { getForwardSign, getSliderLimit } from './markGeometry.js';

export const SLIDER_STEP = 0.05;

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** A close-up of one station. Dragging or tapping anywhere on it moves the mark and its slider. */
export function MarkSlider({ station, lbp, distance, onChange, onStep }) {
  const [width, handleLayout] = useMeasuredWidth();
  const limit = getSliderLimit(lbp);
  const pointsPerMetre = (width / 2 - TRACK_INSET) / limit;
  const forwardSign = getForwardSign(station);

  // Uses the pointer's position, because the reported translation omits the activation distance.
  function moveMark({ x }) {
    const metres = clampMagnitude((x - width / 2) / pointsPerMetre, limit);
    onChange(roundToDecimals(forwardSign * Math.round(metres / SLIDER_STEP) * SLIDER_STEP, 2));
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .withTestId(`${station.key}-mark-pan`)
      .runOnJS(true)
      .activeOffsetX([-4, 4])
      .failOffsetY([-12, 12])
      .onStart(moveMark)
      .onUpdate(moveMark),
    Gesture.Tap().runOnJS(true).maxDistance(4).onStart(moveMark),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label={`${station.label} mark position`}
        aria-valuemin={-limit}
        aria-valuemax={limit}
        // The native accessibility value is an integer; the text carries the exact distance.
        aria-valuenow={Math.round(clampMagnitude(distance, limit))}
        aria-valuetext={describeMarkPosition(station, distance)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        collapsable={false}
        onLayout={handleLayout}
        style={styles.slider}
      >
        <MarkCloseUp
          station={station}
          lbp={lbp}
          width={width}
          pointsPerMetre={pointsPerMetre}
          markX={width / 2 + forwardSign * clampMagnitude(distance, limit) * pointsPerMetre}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: { overflow: 'hidden', borderRadius: radii.control, cursor: 'pointer' },
});
