import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useIsViewportShort } from '../hooks/useIsViewportShort.js';
import { colors, commonStyles, spacing } from '../theme.js';
import { StorageErrorBanner } from './StorageErrorBanner.js';
import { TitleBar } from './TitleBar.js';

/** The frame of every screen: safe areas, keyboard avoidance, the header and write failures. */
export function Screen({ title, subtitle, action, header, tabs, children }) {
  const hasRoomForBars = !useIsViewportShort();
  return (
    <SafeAreaView style={styles.safeArea}>
      {/* Android draws edge to edge and does not resize the window, so it needs padding too. */}
      <KeyboardAvoidingView behavior="padding" style={commonStyles.fill}>
        {header ??
          (hasRoomForBars && <TitleBar title={title} subtitle={subtitle} action={action} />)}
        <View role="main" style={styles.body}>
          <StorageErrorBanner />
          {tabs && hasRoomForBars && <View style={styles.tabs}>{tabs}</View>}
          {children}
        </View>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  safeArea: { flex: 1, backgroundColor: colors.card },
  body: { flex: 1, backgroundColor: colors.page },
  tabs: { paddingHorizontal: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
