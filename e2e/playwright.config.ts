import { defineConfig } from '@playwright/test';

import {
  API_URL,
  findChromiumPath,
  PREVIEW_URL,
  ROOT_DIRECTORY,
  SERVER_ENVIRONMENT,
} from './support/environment';

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: `${ROOT_DIRECTORY}test-results/playwright`,
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'Europe/Kyiv',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce', permissions: ['local-network-access'] },
    launchOptions: { executablePath: findChromiumPath() },
  },
  webServer: {
    command: 'api/.venv/bin/python -m dev.server --server-only --reset',
    cwd: ROOT_DIRECTORY,
    env: SERVER_ENVIRONMENT,
    url: `${API_URL}/health`,
    timeout: 180_000,
    reuseExistingServer: !process.env.CI,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
  },
});
