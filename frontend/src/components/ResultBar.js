import { StyleSheet, View } from 'react-native';
import { useLayout } from '../hooks/useLayout.js';
import { commonStyles } from '../theme.js';
import { Button } from './Button.js';
import { Footer } from './Footer.js';
import { Figure, Typography } from './Typography.js';

/** Keeps a figure and the next step in view while typing. `note` is `{ text, tone }`. */
export function ResultBar({ label, figure, note, action, testID }) {
  const { hasLargeText } = useLayout();
  return (
    <Footer>
      <View style={commonStyles.spreadRow}>
        <View style={styles.result}>
          <Typography variant="captionBold">{label}</Typography>
          <Figure variant="figureLarge" testID={testID}>
            {figure}
          </Figure>
        </View>
        <Button
          variant="primary"
          isIconOnly={hasLargeText}
          icon={hasLargeText && 'arrow-forward'}
          {...action}
        />
      </View>
      {note && (
        <Typography variant="captionBold" tone={note.tone} style={styles.note}>
          {note.text}
        </Typography>
      )}
    </Footer>
  );
}

const styles = StyleSheet.create({
  result: { maxWidth: '100%' },
  note: { marginTop: -6 },
});
