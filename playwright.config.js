/** @file Runs the browser tests and the screenshots against the development entry. */

const { defineConfig } = require('@playwright/test');
const which = require('which');

const baseURL = 'http://localhost:8081';

module.exports = defineConfig({
  outputDir: `build/playwright/${process.pid}`,
  timeout: 300_000,
  expect: { timeout: 30_000 },
  workers: 1,
  reporter: 'list',
  use: {
    baseURL,
    actionTimeout: 45_000,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Europe/Madrid',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  webServer: {
    command: 'npm run dev:metro',
    url: `${baseURL}/status`,
    reuseExistingServer: true,
    timeout: 120_000,
  },
  projects: [
    { name: 'browser', testDir: 'test/browser', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'scripts/screenshots', testMatch: '*.scenes.ts' },
  ],
});
