import { defineConfig } from '@playwright/test';
import { findChromiumPath } from '../support/chromium';

const port = Number(process.env.PREVIEW_PORT ?? 4817);
const devServerPort = port + 100;

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: `../../test-results/${port}`,
  fullyParallel: true,
  forbidOnly: true,
  // A test that passes only on its retry is still listed, as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'dot',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    launchOptions: { executablePath: findChromiumPath() },
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'preview', testIgnore: 'devServer.spec.ts' },
    {
      name: 'dev',
      testMatch: 'devServer.spec.ts',
      use: { baseURL: `http://localhost:${devServerPort}` },
    },
  ],
  webServer: [
    {
      command: `npm run preview -- --port ${port}`,
      port,
      // An explicit port may name a preview that is already running.
      reuseExistingServer: process.env.PREVIEW_PORT !== undefined,
    },
    { command: `npm run dev -- --port ${devServerPort}`, port: devServerPort },
  ],
});
