import { useState } from 'react';

/** Returns `[width, onLayout]`. `width` is `initialWidth` until the view is laid out. */
export function useMeasuredWidth(initialWidth = 280) {
  const [width, setWidth] = useState(initialWidth);
  // A screen that is covered by another reports a width of 0 in the browser.
  const handleLayout = ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width);
  return [width, handleLayout];
}
