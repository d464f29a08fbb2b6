import { useEffect } from 'react';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useStores } from '../contexts/AppContext.js';
import { subscribeToBackKey } from '../lib/backKey';
import { colors, commonStyles, radii, spacing } from '../theme.js';
import { Button } from './Button.js';
import { Typography } from './Typography.js';

function Dialog({ title, message, content, actions = [], dismissLabel = 'Cancel', onClose }) {
  useEffect(() => {
    Keyboard.dismiss();
    return subscribeToBackKey(onClose);
  }, [onClose]);

  return (
    <SafeAreaView style={styles.overlay}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        style={StyleSheet.absoluteFill}
        onPress={() => onClose()}
      />
      <View role="dialog" aria-modal aria-label={title} testID="dialog" style={styles.panel}>
        <ScrollView contentContainerStyle={styles.content}>
          <Typography variant="title" role="heading">
            {title}
          </Typography>
          {message && <Typography>{message}</Typography>}
          {content}
          <View style={styles.actions}>
            {actions.map(({ value, ...button }) => (
              <Button key={button.label} onPress={() => onClose(value)} {...button} />
            ))}
            <Button
              label={dismissLabel}
              variant={actions.length > 1 ? 'plain' : 'secondary'}
              onPress={() => onClose()}
            />
          </View>
        </ScrollView>
      </View>
    </SafeAreaView>
  );
}

/**
 * Renders the open dialog over `children`. It is a view rather than a Modal because iOS cannot
 * present a picker or share sheet while a Modal is still closing.
 */
export function DialogHost({ children }) {
  const { dialogs } = useStores();
  const dialog = useStore(dialogs, (state) => state.dialog);
  const isOpen = dialog !== null;
  return (
    <>
      <View aria-hidden={isOpen} inert={isOpen} collapsable={false} style={commonStyles.fill}>
        {children}
      </View>
      {isOpen && <Dialog {...dialog} onClose={dialogs.closeDialog} />}
    </>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.md,
    backgroundColor: colors.scrim,
  },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 480,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.md, padding: spacing.lg },
  actions: { gap: spacing.sm },
});
