import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { colors, radii, spacing } from '../theme.js';
import { Typography } from './Typography.js';

const VISIBLE_MS = 2500;

function Notice({ text1 }) {
  useAnnouncement(text1);
  return (
    <View role="status" style={styles.notice}>
      <Typography variant="label" color={colors.onPrimary}>
        {text1}
      </Typography>
    </View>
  );
}

const TOAST_CONFIG = { success: (props) => props.isVisible && <Notice {...props} /> };

export function showToast(message) {
  Toast.show({ type: 'success', text1: message });
}

export function ToastHost() {
  const { top } = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={top + spacing.sm} visibilityTime={VISIBLE_MS} />;
}

const styles = StyleSheet.create({
  notice: {
    marginHorizontal: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radii.control,
    backgroundColor: colors.primary,
  },
});
