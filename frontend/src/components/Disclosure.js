import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStyles, spacing } from '../theme.js';
import { Card } from './Card.js';
import { ListItem } from './ListItem.js';

/** A card for optional input, collapsed until opened. */
export function Disclosure({ title, summary, isInitiallyOpen = false, children }) {
  const [isOpen, setOpen] = useState(isInitiallyOpen);
  return (
    <Card style={styles.card}>
      <ListItem
        title={title}
        detail={summary}
        trailingIcon={isOpen ? 'chevron-up' : 'chevron-down'}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen && <View style={styles.content}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs, gap: spacing.xs },
  content: { ...commonStyles.stack, paddingBottom: spacing.sm },
});
