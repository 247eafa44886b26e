const { defineConfig } = require('@playwright/test');
const { findChromiumPath } = require('./e2e/support/chromium');

const previewPort = process.env.PREVIEW_PORT ?? '8091';

module.exports = defineConfig({
  timeout: 240000,
  expect: { timeout: 20000 },
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${previewPort}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    actionTimeout: 20000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromiumPath() },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2, reducedMotion: 'reduce' } },
  ],
  webServer: {
    command: `npx expo start dev --port ${previewPort}`,
    url: `http://localhost:${previewPort}`,
    reuseExistingServer: Boolean(process.env.PREVIEW_PORT),
    timeout: 300000,
  },
});
