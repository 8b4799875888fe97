import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/findChromium.js';

export default defineConfig({
  testDir: 'e2e',
  outputDir: process.env.WEB_DIR ? `${process.env.WEB_DIR}-results` : '.cache/playwright',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 1,
  // These only end a hang: on two shared cores a passing test takes several times as long as it does alone.
  timeout: 180_000,
  expect: { timeout: 45_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    // Only the tests of offline start and updates need it, and it hides requests from `page.route`.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    launchOptions: {
      // The shell has no browser windows to build, which saves a quarter of a test's processor time.
      executablePath: findChromium('chromium-headless-shell'),
      args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost'],
    },
  },
});
