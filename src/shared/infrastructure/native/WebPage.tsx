import { httpUrlSchema } from '@giebel/core';
import { useImperativeHandle, useRef } from 'react';
import { WebView, type WebViewMessageEvent } from 'react-native-webview';
import { z } from 'zod';
import type { PageSnapshot, WebPageProps } from '../../ports';
import { parseJson } from '../parseJson';

const SNAPSHOT_TIMEOUT_MS = 5000;
/** Portals keep loading advertisements long after the listing is visible. */
const MIN_VISIBLE_PROGRESS = 0.7;
const WEB_SCHEME_PATTERN = /^(https?|about):/i;
/** Drops what the parser does not read, which shortens the upload. */
const SNAPSHOT_SCRIPT = `(() => {
  const root = document.documentElement.cloneNode(true);
  root.querySelectorAll('style, svg, iframe, input, textarea').forEach(element => element.remove());
  window.ReactNativeWebView.postMessage(JSON.stringify({ url: location.href, html: root.outerHTML }));
})();
true;`;

const snapshotSchema = z.object({ url: httpUrlSchema, html: z.string() });

export function NativeWebPage({ ref, url, onLoad, onError }: WebPageProps) {
  const webViewRef = useRef<WebView>(null);
  const resolveSnapshotRef = useRef<(snapshot: PageSnapshot) => void>(null);

  useImperativeHandle(ref, () => ({
    captureSnapshot: () =>
      new Promise(resolve => {
        const timer = setTimeout(() => resolve(null), SNAPSHOT_TIMEOUT_MS);
        resolveSnapshotRef.current = snapshot => {
          clearTimeout(timer);
          resolve(snapshot);
        };
        webViewRef.current?.injectJavaScript(SNAPSHOT_SCRIPT);
      }),
  }));

  // The page's own scripts can post messages too.
  function handleMessage({ nativeEvent }: WebViewMessageEvent) {
    const snapshot = snapshotSchema.safeParse(parseJson(nativeEvent.data)).data;
    if (snapshot) {
      resolveSnapshotRef.current?.(snapshot);
    }
  }

  return (
    <WebView
      ref={webViewRef}
      source={{ uri: url }}
      incognito
      allowsBackForwardNavigationGestures
      // The library hands a URL outside originWhitelist to other apps, so the filter is ours.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={request =>
        WEB_SCHEME_PATTERN.test(request.url)
      }
      onLoadProgress={({ nativeEvent }) => {
        if (nativeEvent.progress >= MIN_VISIBLE_PROGRESS) {
          onLoad(nativeEvent.url);
        }
      }}
      onMessage={handleMessage}
      onError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
    />
  );
}
