import { StyleSheet, View } from 'react-native';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth.js';
import { PREVIEW_WIDTH } from '../../report/pageLayout.js';

export function ReportView({ html }) {
  const [width, handleLayout] = useMeasuredWidth();
  const scale = Math.min(1, width / PREVIEW_WIDTH);
  const size = `${100 / scale}%`;
  const frameStyle = {
    position: 'absolute',
    width: size,
    height: size,
    border: 0,
    transform: `scale(${scale})`,
    transformOrigin: '0 0',
  };
  return (
    <View onLayout={handleLayout} style={styles.container}>
      <iframe title="Report preview" sandbox="allow-same-origin" srcDoc={html} style={frameStyle} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, overflow: 'hidden' } });
