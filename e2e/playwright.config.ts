import { defineConfig, type Project } from '@playwright/test';

import { findChromium } from '@phin/dev/chromium';

const CHROMIUM_ARGUMENTS = [
  // Without a GPU, compositing in software is cheaper than compositing on an emulated one.
  '--disable-gpu-compositing',
  // A page lives for seconds, too briefly to repay the optimizing compilers.
  '--js-flags=--max-optimized-bytecode-size=0 --no-maglev --liftoff-only --wasm-lazy-validation',
];

/** Each theme meets each language and each width. */
const SCREENSHOT_VARIANTS = [
  { colorScheme: 'dark', locale: 'vi', viewport: { width: 360, height: 740 } },
  { colorScheme: 'light', locale: 'vi', viewport: { width: 430, height: 900 } },
  { colorScheme: 'dark', locale: 'en', viewport: { width: 430, height: 900 } },
  { colorScheme: 'light', locale: 'en', viewport: { width: 360, height: 740 } },
] as const;

const screenshotProjects = SCREENSHOT_VARIANTS.map((variant): Project => ({
  name: `screenshots-${variant.colorScheme}-${variant.locale}-${variant.viewport.width}`,
  testMatch: 'screenshots/*.spec.ts',
  timeout: 240_000,
  use: { ...variant, deviceScaleFactor: 2 },
}));

export default defineConfig({
  globalSetup: './support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en',
    colorScheme: 'dark',
    // The app shows Vietnam time whatever the phone's zone.
    timezoneId: 'America/Los_Angeles',
    screenshot: 'only-on-failure',
  },
  projects: [{ name: 'flows', testMatch: '{acceptance,flows}/*.spec.ts' }, ...screenshotProjects],
});
