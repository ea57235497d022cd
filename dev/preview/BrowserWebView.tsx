import type { ReactElement } from 'react';

import type { WebViewProps } from '@phin/mobile/src/services';

export function BrowserWebView({ url, onLoadEnd }: WebViewProps): ReactElement {
  return (
    <iframe
      src={url}
      title={url}
      sandbox="allow-scripts"
      referrerPolicy="no-referrer"
      onLoad={onLoadEnd}
      style={{ flex: 1, border: 0, background: 'white' }}
    />
  );
}
