import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Linking } from 'react-native';
import { createNativeDeepLinks } from '../../../shared/infrastructure/native/deepLinks';
import { NativeWebPage } from '../../../shared/infrastructure/native/WebPage';
import type { WebPageHandle } from '../../../shared/ports';

jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  const { jsx } = jest.requireActual('react/jsx-runtime');
  return {
    WebView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ injectJavaScript: jest.fn() }));
      return jsx(View, { testID: 'web-view', ...props });
    },
  };
});

describe('deep links', () => {
  const link = 'giebel://import?url=1';

  test('delivers the launch link once, also after a second sign-in', async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValue(link);
    const deepLinks = createNativeDeepLinks();
    const listener = jest.fn();
    const unsubscribe = deepLinks.subscribe(listener);
    await Promise.resolve();
    unsubscribe();
    deepLinks.subscribe(listener);
    await Promise.resolve();
    expect(listener.mock.calls).toEqual([[link]]);
  });

  test('holds a link that arrives before there is a listener', () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
    const deepLinks = createNativeDeepLinks();
    const listener = jest.fn();
    jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url: link });
    deepLinks.subscribe(listener);
    expect(listener.mock.calls).toEqual([[link]]);
  });
});

describe('web page', () => {
  const snapshot = { url: 'https://example.org/7', html: '<html></html>' };

  function renderWebPage() {
    const ref = createRef<WebPageHandle>();
    render(
      <NativeWebPage
        ref={ref}
        url={snapshot.url}
        onLoad={jest.fn()}
        onError={jest.fn()}
      />,
    );
    return { handle: ref.current, webView: screen.getByTestId('web-view') };
  }

  afterEach(() => jest.useRealTimers());

  test('returns the snapshot and skips the messages of the page itself', async () => {
    const { handle, webView } = renderWebPage();
    const result = handle?.captureSnapshot();
    for (const data of ['ready', JSON.stringify(snapshot)]) {
      fireEvent(webView, 'message', { nativeEvent: { data } });
    }
    expect(await result).toEqual(snapshot);
  });

  test('returns null when the page does not answer', async () => {
    jest.useFakeTimers();
    const result = renderWebPage().handle?.captureSnapshot();
    jest.runOnlyPendingTimers();
    expect(await result).toBeNull();
  });

  test('does not let the page open another app', () => {
    const { onShouldStartLoadWithRequest } = renderWebPage().webView.props;
    expect(onShouldStartLoadWithRequest({ url: 'portal://expose/7' })).toBe(
      false,
    );
  });
});
