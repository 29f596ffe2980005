import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/chromium.mjs';

const PORT = 8082;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium() },
  },
  // A production build of the preview: it loads faster than the development server, and timings hold.
  webServer: {
    command: `npm run preview:build && npx serve dev/dist --listen tcp://localhost:${PORT} --no-request-logging --no-clipboard`,
    env: { NO_UPDATE_CHECK: '1' },
    port: PORT,
    timeout: 600_000,
  },
  projects: [
    { name: 'flows', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts', use: { deviceScaleFactor: 2 } },
    { name: 'timings', testMatch: 'timings.ts', fullyParallel: false, timeout: 600_000 },
  ],
});
