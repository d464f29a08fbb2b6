import { useCallback, useImperativeHandle, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { RevealFieldContext } from '../contexts/RevealFieldContext.js';
import { commonStyles, spacing } from '../theme.js';

/** Returns the scroll distance that brings `field` inside `viewport`. Its top has priority. */
function calculateRevealDistance(field, viewport) {
  // A field that was removed while focused has no size.
  if (field.top === field.bottom) return 0;
  const distanceToTop = field.top - spacing.md - viewport.top;
  const distanceToBottom = field.bottom + spacing.md - viewport.bottom;
  return Math.min(distanceToTop, Math.max(0, distanceToBottom));
}

function measureView(view) {
  return new Promise((resolve) =>
    view.measureInWindow((_x, top, _width, height) => resolve({ top, bottom: top + height })),
  );
}

/** A scrolling column of cards that keeps the focused field visible when the keyboard opens. */
export function ScrollArea({ ref, children }) {
  const viewportRef = useRef(null);
  const scrollRef = useRef(null);
  const focusedFieldRef = useRef(null);
  const scrollOffsetRef = useRef(0);

  useImperativeHandle(ref, () => ({ scrollToTop: () => scrollRef.current.scrollTo({ y: 0 }) }));

  const revealField = useCallback(async (field) => {
    focusedFieldRef.current = field;
    if (!field) return;
    const distance = calculateRevealDistance(
      ...(await Promise.all([field, viewportRef.current].map(measureView))),
    );
    if (distance !== 0)
      scrollRef.current?.scrollTo({ y: scrollOffsetRef.current + distance, animated: false });
  }, []);

  const revealFocusedField = () => revealField(focusedFieldRef.current);

  return (
    <View ref={viewportRef} collapsable={false} style={commonStyles.fill}>
      <ScrollView
        ref={scrollRef}
        testID="scroll-area"
        tabIndex={0}
        contentContainerStyle={commonStyles.scrollContent}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => (scrollOffsetRef.current = nativeEvent.contentOffset.y)}
        onScrollBeginDrag={() => revealField(null)}
        onLayout={revealFocusedField}
        onContentSizeChange={revealFocusedField}
      >
        <RevealFieldContext value={revealField}>{children}</RevealFieldContext>
      </ScrollView>
    </View>
  );
}
