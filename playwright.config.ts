import { defineConfig } from '@playwright/test';

import { PREVIEW_PORT } from './dev/ports';
import { chromiumPath } from './scripts/chromium';

const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
const isCi = Boolean(process.env.CI);

export default defineConfig({
  projects: [
    { name: 'journeys', testDir: 'test/browser' },
    { name: 'screenshots', testDir: 'test/screenshots' },
    { name: 'pictures', testDir: 'test/pictures' },
  ],
  testMatch: '*.spec.ts',
  forbidOnly: isCi,
  reporter: 'list',
  workers: 1,
  // The first test also waits for Metro to build the bundle.
  timeout: 240_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-US',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: chromiumPath(),
      args: ['--disable-background-networking', '--disable-component-update', '--disable-quic'],
    },
  },
  webServer: {
    command: 'npm run dev -- --localhost',
    env: { HOST: '127.0.0.1' },
    url: PREVIEW_URL,
    reuseExistingServer: !isCi,
    timeout: 120_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
  },
});
