import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { useStore } from 'zustand';
import type { PageRunner } from './pageRunner';

interface Props {
  html: string;
  runner: PageRunner;
}

export function HiddenPage({ html, runner }: Props): ReactNode {
  const page = useStore(runner.wantedPage);
  const webView = useRef<WebView>(null);
  if (page === null) return null;
  return (
    <View aria-hidden style={styles.hidden}>
      <WebView
        // Android cannot reuse a WebView whose process has gone.
        key={page}
        ref={webView}
        source={{ html }}
        // The library opens any address outside this list in the browser, without asking below.
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
        onLoad={() => runner.pageLoaded((script) => webView.current?.injectJavaScript(script))}
        onMessage={({ nativeEvent }) => runner.pageReplied(nativeEvent.data)}
        onContentProcessDidTerminate={() => runner.pageDied()}
        onRenderProcessGone={() => runner.pageDied()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // iOS suspends a web view that is not in a window, so it stays laid out.
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
