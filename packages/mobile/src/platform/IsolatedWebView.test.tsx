import { fireEvent, render, screen } from '@testing-library/react-native';
import { WebView, type WebViewNavigation, type WebViewProps } from 'react-native-webview';

import { IsolatedWebView } from './IsolatedWebView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const ARTICLE_URL = 'https://news.example/article';

function renderWebView(url = ARTICLE_URL, onError = jest.fn()) {
  render(<IsolatedWebView url={url} onLoadEnd={jest.fn()} onError={onError} />);
}

function getWebView() {
  return screen.UNSAFE_getByType(WebView);
}

function getSource() {
  return (getWebView().props as WebViewProps).source;
}

describe('IsolatedWebView', () => {
  it('requests the page without headers', () => {
    renderWebView();

    expect(getSource()).toEqual({ uri: ARTICLE_URL });
  });

  it.each([
    ['https://news.example/next', true],
    ['HTTP://news.example/next', true],
    ['tel:19001234', false],
    ['intent://open#Intent;end', false],
    ['file:///index.html', false],
  ])('for a navigation to %s returns %s', (url, expectedResult) => {
    renderWebView();

    const { onShouldStartLoadWithRequest } = getWebView().props as Required<WebViewProps>;

    expect(onShouldStartLoadWithRequest({ url } as WebViewNavigation & { isTopFrame: boolean })).toBe(expectedResult);
  });

  it.each([
    ['https://news.example/next', 'https://news.example/next'],
    ['market://details?id=example', ARTICLE_URL],
  ])('handles a new window for %s by showing %s', (targetUrl, expectedUrl) => {
    renderWebView();

    fireEvent(getWebView(), 'openWindow', { nativeEvent: { targetUrl } });

    expect(getSource()).toEqual({ uri: expectedUrl });
  });

  it('reports an error for a first URL that is not http(s)', () => {
    const onError = jest.fn();

    renderWebView('file:///index.html', onError);

    expect(onError).toHaveBeenCalledTimes(1);
  });

  it('does not load a first URL that is not http(s)', () => {
    renderWebView('file:///index.html');

    expect(screen.toJSON()).toBeNull();
  });
});
