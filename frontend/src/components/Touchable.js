import { Pressable, StyleSheet } from 'react-native';
import { TOUCH_SIZE } from '../theme.js';

/** The base of every control: a minimum touch height and visible press feedback. */
export function Touchable({ style, ...props }) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.base, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  base: { minHeight: TOUCH_SIZE },
  pressed: { opacity: 0.6 },
});
