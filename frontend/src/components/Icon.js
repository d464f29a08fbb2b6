import Ionicons from '@expo/vector-icons/Ionicons';
import { colors } from '../theme.js';

/** A decorative icon. The control or text beside it carries the label. */
export function Icon({ name, size = 20, color = colors.primary }) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
