import { fireEvent, render, screen } from '@testing-library/react-native';

import { WebViewPreview } from './WebViewPreview';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

function renderWebView(): ReturnType<typeof screen.getByLabelText> {
  render(<WebViewPreview html="<p>Chart</p>" title="PDF preview" />);
  return screen.getByLabelText('PDF preview');
}

describe('WebViewPreview', () => {
  it('loads the HTML with scripts disabled', () => {
    const webView = renderWebView();

    expect(webView.props).toMatchObject({
      source: { html: '<p>Chart</p>' },
      javaScriptEnabled: false,
    });
  });

  it.each([
    ['about:blank', true],
    ['https://example.com', false],
    ['tel:4746', false],
  ])('for a load request to %s returns %s', (url, expected) => {
    const webView = renderWebView();

    expect(webView.props.onShouldStartLoadWithRequest({ url })).toBe(expected);
  });

  it.each(['contentProcessDidTerminate', 'renderProcessGone'])('remounts after %s', (eventName) => {
    const terminatedWebView = renderWebView();

    fireEvent(terminatedWebView, eventName);

    expect(screen.getByLabelText('PDF preview')).not.toBe(terminatedWebView);
  });
});
