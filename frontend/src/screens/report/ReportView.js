import { WebView } from 'react-native-webview';

export function ReportView({ html }) {
  return (
    <WebView
      aria-label="Report preview"
      testID="report-preview"
      source={{ html }}
      originWhitelist={['*']}
      javaScriptEnabled={false}
      textZoom={100}
    />
  );
}
