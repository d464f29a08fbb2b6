import { StyleSheet, View } from 'react-native';
import { colors } from '../theme.js';
import { ListItem } from './ListItem.js';

/** A switch whose whole row is the touch target, for gloved hands. */
export function SwitchRow({ value, onChange, ...props }) {
  return (
    <ListItem
      role="switch"
      aria-checked={value}
      trailingIcon={null}
      onPress={() => onChange(!value)}
      {...props}
    >
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </ListItem>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: 14, backgroundColor: colors.muted },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: colors.card },
});
