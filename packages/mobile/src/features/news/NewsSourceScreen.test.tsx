import { act, fireEvent, screen } from '@testing-library/react-native';

import type { WebViewProps } from '../../services';
import { renderScreen, TEST_USER } from '../../testing';
import { NewsSourceScreen } from './NewsSourceScreen';

function renderSource(url = 'https://news.example/1') {
  return renderScreen('NewsSource', NewsSourceScreen, { params: { url, title: 'Example' }, user: TEST_USER });
}

/** The web view reports an error and then the end of the load. */
function failPageLoad() {
  const { onError, onLoadEnd } = screen.getByTestId('web-view').props as WebViewProps;
  act(() => {
    onError();
    onLoadEnd();
  });
}

describe('NewsSourceScreen', () => {
  it('gives the web view only the address, and no token', async () => {
    await renderSource();

    expect(screen.getByTestId('web-view').props).toEqual({
      testID: 'web-view',
      url: 'https://news.example/1',
      onLoadEnd: expect.any(Function),
      onError: expect.any(Function),
    });
  });

  it('opens no address other than http(s)', async () => {
    await renderSource('file:///etc/hosts');

    expect(screen.queryByTestId('web-view')).toBeNull();
  });

  it('shows an error when the page fails to load', async () => {
    await renderSource();

    failPageLoad();

    expect(screen.getByText('The article could not be loaded')).toBeOnTheScreen();
  });

  it('loads the page again on retry', async () => {
    await renderSource();
    failPageLoad();

    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(screen.getByTestId('web-view')).toBeOnTheScreen();
  });
});
