import { useEffect, useRef, useState } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { colors } from '../../theme.js';

/** Displayed length of the photograph's long side, at which printed digits are legible. */
const LEGIBLE_LENGTH = 1000;
const STRIP_HEIGHT = 96;
const MARGIN = 8;

/** Shows `photo` scrolled to `box` (fractions of the picture), as a strip or filling its parent. */
export function PagePhoto({ photo, box, isStrip }) {
  const verticalRef = useRef(null);
  const horizontalRef = useRef(null);
  const [viewport, setViewport] = useState({ width: 0, height: 0 });

  const scale = Math.max(
    viewport.width / photo.width,
    LEGIBLE_LENGTH / Math.max(photo.width, photo.height),
  );
  const size = { width: photo.width * scale, height: photo.height * scale };
  const frame = box && {
    left: box.x * size.width,
    top: box.y * size.height,
    width: box.width * size.width,
    height: box.height * size.height,
  };
  const x = frame
    ? Math.min(frame.left - MARGIN, frame.left + (frame.width - viewport.width) / 2)
    : 0;
  const y = frame
    ? Math.min(frame.top - MARGIN, frame.top + (frame.height - viewport.height) / 2)
    : 0;

  useEffect(() => {
    horizontalRef.current.scrollTo({ x: Math.max(0, x), animated: false });
    verticalRef.current.scrollTo({ y: Math.max(0, y), animated: false });
  }, [x, y, viewport]);

  return (
    <ScrollView
      ref={verticalRef}
      testID="page-photo"
      tabIndex={0}
      style={[styles.viewport, isStrip && styles.strip]}
      onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
    >
      <ScrollView ref={horizontalRef} horizontal tabIndex={0}>
        <View>
          <Image source={{ uri: photo.uri }} aria-label="The photographed page" style={size} />
          {frame && <View testID="photo-row-frame" style={[styles.frame, frame]} />}
        </View>
      </ScrollView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  viewport: { backgroundColor: colors.inset },
  strip: { height: STRIP_HEIGHT },
  frame: {
    position: 'absolute',
    outlineColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: 2,
    outlineOffset: 2,
  },
});
