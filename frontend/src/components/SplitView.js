import { StyleSheet, View } from 'react-native';
import { useLayout } from '../hooks/useLayout.js';
import { ScrollArea } from './ScrollArea.js';

/** Shows `secondary` beside `children` on a wide screen, each scrolling alone, and below otherwise. */
export function SplitView({ ref, secondary, children }) {
  const { isWide } = useLayout();
  return (
    <View style={styles.container}>
      <ScrollArea ref={ref}>
        {children}
        {!isWide && secondary}
      </ScrollArea>
      {isWide && <ScrollArea>{secondary}</ScrollArea>}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, flexDirection: 'row' } });
