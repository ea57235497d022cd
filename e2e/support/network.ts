import path from 'node:path';
import type { Page } from '@playwright/test';

import { PREVIEW_DIRECTORY } from './backend';

/** Airplane mode. The app's own files still load, as they do on a phone, so `page.reload()` restarts it offline. */
export async function disconnectNetwork(page: Page): Promise<void> {
  const { origin } = new URL(page.url());
  await page.route(
    (url) => url.origin === origin && !url.pathname.startsWith('/api/'),
    (route) => {
      const { pathname } = new URL(route.request().url());
      return route.fulfill({ path: path.join(PREVIEW_DIRECTORY, pathname === '/' ? 'index.html' : pathname) });
    },
  );
  await page.context().setOffline(true);
}

export async function reconnectNetwork(page: Page): Promise<void> {
  await page.context().setOffline(false);
}
