import { defineConfig } from '@playwright/test';
import which from 'which';
import { APP_PORT, APP_URL, SERVER_PORT, SERVER_URL, getDatabaseUrl } from './support/environment';

export default defineConfig({
  workers: '75%',
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  outputDir: 'output',
  reporter: 'list',
  use: {
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      // Hinting changes the width of text, and phones do not apply it.
      args: ['--font-render-hinting=none'],
    },
  },
  projects: [
    // The tests share one server, whose data and clock are reset for each file.
    { name: 'tests', testIgnore: 'screenshots/**', workers: 1 },
    { name: 'seed', testMatch: 'seed.setup.js', timeout: 300_000 },
    {
      name: 'screenshots',
      testDir: 'screenshots',
      dependencies: ['seed'],
      timeout: 300_000,
      use: { resetsServer: false, screenshot: 'off' },
    },
  ],
  webServer: [
    {
      name: 'server',
      cwd: '../server',
      command: '.venv/bin/python -m dev --no-seed --recreate',
      env: {
        PORT: String(SERVER_PORT),
        DATABASE_URL: getDatabaseUrl(),
        ADMIN_DIRECTORY: '../admin/dist',
        // Lets the server start without an admin build, for tests of the phone app alone.
        FASTAPI_ENV: 'development',
      },
      url: `${SERVER_URL}/api/health`,
      timeout: 120_000,
    },
    {
      name: 'preview',
      command: `vite preview --port ${APP_PORT}`,
      env: { API_URL: SERVER_URL },
      url: APP_URL,
    },
  ],
});
