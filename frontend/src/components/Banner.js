import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { commonStyles, spacing, tones } from '../theme.js';
import { Button } from './Button.js';
import { Icon } from './Icon.js';
import { Typography } from './Typography.js';

/** `action` is the props of a short button beside the message; `children` go below it. */
export function Banner({ tone, title, message, action, children, testID }) {
  useAnnouncement(tone === 'error' && title);
  const { color, background, icon } = tones[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      testID={testID}
      style={[styles.banner, { borderColor: color, backgroundColor: background }]}
    >
      <View style={commonStyles.row}>
        <Icon name={icon} color={color} />
        <View style={commonStyles.fill}>
          {title && (
            <Typography variant="label" color={color}>
              {title}
            </Typography>
          )}
          {message && <Typography>{message}</Typography>}
        </View>
        {action && <Button variant="link" style={styles.action} {...action} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    ...commonStyles.bordered,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  action: { margin: -spacing.sm, marginLeft: 0 },
});
