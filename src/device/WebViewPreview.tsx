import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import type { HtmlPreviewProps } from '../services';

/** The URL that a WebView reports for a document loaded from a string. */
const INLINE_DOCUMENT_URL = 'about:blank';

export function WebViewPreview({ html, title }: HtmlPreviewProps): ReactElement {
  const [mountCount, setMountCount] = useState(1);

  // The system may terminate the renderer of a backgrounded app, which leaves the view blank.
  function remountWebView(): void {
    setMountCount(mountCount + 1);
  }

  return (
    <WebView
      key={mountCount}
      aria-label={title}
      source={{ html }}
      style={styles.webView}
      javaScriptEnabled={false}
      // A URL outside originWhitelist would bypass the handler and open in another app.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === INLINE_DOCUMENT_URL}
      dataDetectorTypes={['none']}
      textZoom={100}
      onContentProcessDidTerminate={remountWebView}
      onRenderProcessGone={remountWebView}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
