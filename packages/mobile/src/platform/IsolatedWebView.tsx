import { useEffect, useState, type ReactNode } from 'react';
import { WebView } from 'react-native-webview';

import type { WebViewProps } from '../services';

function isHttpUrl(url: string): boolean {
  return /^https?:\/\//i.test(url);
}

/** Shows a third-party page. It gets no header, stored cookie or message channel, and navigates only to http(s) URLs. */
export function IsolatedWebView({ url, onLoadEnd, onError }: WebViewProps): ReactNode {
  const [windowUrl, setWindowUrl] = useState<string | null>(null);

  // Android does not call onShouldStartLoadWithRequest for the first request.
  const isUrlAllowed = isHttpUrl(url);
  useEffect(() => {
    if (!isUrlAllowed) onError();
  }, [isUrlAllowed, onError]);
  if (!isUrlAllowed) return null;

  return (
    <WebView
      source={{ uri: windowUrl ?? url }}
      incognito
      allowsBackForwardNavigationGestures
      // The library hands a URL outside this list to the operating system, which would open another app.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={(request) => isHttpUrl(request.url)}
      // Without this handler Android opens a `target="_blank"` link outside the app, whatever its scheme.
      onOpenWindow={({ nativeEvent: { targetUrl } }) => {
        if (isHttpUrl(targetUrl)) setWindowUrl(targetUrl);
      }}
      onLoadEnd={onLoadEnd}
      onError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
    />
  );
}
