import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

const BROWSERS = ['chromium', 'chromium-browser', 'google-chrome'];

const browserOnPath = (process.env.PATH ?? '')
  .split(path.delimiter)
  .flatMap((folder) => BROWSERS.map((name) => path.join(folder, name)))
  .find((file) => existsSync(file));

export default defineConfig({
  outputDir: '../test-results',
  workers: 2,
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: {
    // Otherwise each new alarm is shown over the page.
    permissions: ['notifications'],
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      // With neither, Playwright takes the browser that it installed itself.
      executablePath: process.env.CHROMIUM_PATH ?? browserOnPath,
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
        '--disable-quic',
      ],
    },
  },
});
