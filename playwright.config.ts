import { defineConfig } from '@playwright/test';

const port = process.env.DEV_SERVER_PORT ?? '8157';
const baseURL = `http://localhost:${port}`;

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 30_000 },
  forbidOnly: true,
  workers: 2,
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 1280, height: 900 },
    actionTimeout: 30_000,
    // Without CHROMIUM_PATH, Playwright uses the browser from `npx playwright install chromium`.
    launchOptions: { executablePath: process.env.CHROMIUM_PATH },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'test/screenshots', use: { deviceScaleFactor: 2 } },
  ],
  webServer: {
    command: `npm run dev -- --port ${port}`,
    url: `${baseURL}/status`,
    reuseExistingServer: true,
  },
});
