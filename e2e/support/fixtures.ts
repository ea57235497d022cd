import { fileURLToPath } from 'node:url';
import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';

import { getDataDirectory } from '@phin/dev/database/loadMarket';

import { startBackend, type Backend } from './backend';
import { createTranslate, type Translate } from './translate';

const SCREENSHOT_DIRECTORY = new URL(
  `../../screenshots/${getDataDirectory() ? 'imported' : 'simulated'}/`,
  import.meta.url,
);
const ANIMATION_DURATION_MS = 600;

/** Chromium's own messages: requests that fail in airplane mode, and notes from its software GPU. */
const BROWSER_MESSAGE_PATTERNS = [
  /ERR_INTERNET_DISCONNECTED/,
  /WebSocket is closed before the connection is established/,
  /GL Driver Message|software WebGL/,
];

interface WarningLog {
  add: (message: string) => void;
  /** Declares a warning or an error that the test provokes, such as /status of 402/. */
  allow: (pattern: RegExp) => void;
}

interface Fixtures {
  /** Any other warning or error, in the app's console or the server's log, fails the test. */
  warnings: WarningLog;
  backend: Backend;
  /** The app's translations, in the language of the project. */
  t: Translate;
  /** Opens the app on another phone, with its own storage. */
  openSecondPhone: () => Promise<Page>;
  saveScreenshot: (name: string) => Promise<void>;
}

function recordWarnings(context: BrowserContext, warnings: WarningLog): void {
  context.on('weberror', (webError) => warnings.add(webError.error().stack ?? webError.error().message));
  context.on('console', (message) => {
    if (['warning', 'error'].includes(message.type())) warnings.add(`${message.text()} ${message.location().url}`);
  });
}

/** Each test has its own server and database, and its `page` is a fresh install with the app open. */
export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  warnings: async ({}, use) => {
    const messages: string[] = [];
    const allowedPatterns = [...BROWSER_MESSAGE_PATTERNS];
    await use({ add: (message) => messages.push(message), allow: (pattern) => allowedPatterns.push(pattern) });
    const unexpectedMessages = messages.filter((message) => !allowedPatterns.some((pattern) => pattern.test(message)));
    expect(unexpectedMessages, 'Unexpected warnings and errors').toEqual([]);
  },
  backend: async ({ warnings }, use) => {
    const backend = await startBackend(warnings.add);
    await use(backend);
    await backend.close();
  },
  baseURL: ({ backend }, use) => use(backend.previewUrl),
  page: async ({ page, warnings }, use) => {
    recordWarnings(page.context(), warnings);
    await page.goto('/');
    await use(page);
  },
  t: async ({ locale }, use) => use(await createTranslate(locale)),
  openSecondPhone: async ({ browser, backend, warnings }, use) => {
    const context = await browser.newContext();
    recordWarnings(context, warnings);
    await use(async () => {
      const page = await context.newPage();
      await page.goto(backend.previewUrl);
      return page;
    });
    await context.close();
  },
  saveScreenshot: async ({ page }, use, { project }) => {
    await use(async (name) => {
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      const fileUrl = new URL(`${project.name.replace('screenshots-', '')}/${name}.png`, SCREENSHOT_DIRECTORY);
      await page.screenshot({ path: fileURLToPath(fileUrl) });
    });
  },
});

export { expect };
