import { defineConfig } from '@playwright/test';
import { chromiumLaunchOptions } from './dev/node/chromium';

const PORT = 8190;
/** Set to the address of a running `npm run dev` to test that instead of a fresh build. */
const runningPreview = process.env.PREVIEW_URL;

export default defineConfig({
    testDir: 'test',
    timeout: 180_000,
    expect: { timeout: 30_000 },
    fullyParallel: true,
    workers: 2,
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    use: {
        baseURL: runningPreview ?? `http://localhost:${PORT}`,
        viewport: { width: 820, height: 876 },
        locale: 'en-US',
        timezoneId: 'America/Los_Angeles',
        permissions: ['clipboard-read', 'clipboard-write'],
        actionTimeout: 30_000,
        screenshot: 'only-on-failure',
        launchOptions: chromiumLaunchOptions(),
    },
    webServer: runningPreview
        ? undefined
        : {
              command: `npm run -s build -w dev && npm run -s serve -w dev -- --port ${PORT}`,
              port: PORT,
              timeout: 900_000,
          },
});
