import { defineConfig } from '@playwright/test';
import which from 'which';
import { API_PORT, API_URL, PREVIEW_PORT, PREVIEW_URL } from './support/urls';

const PHONE_VIEWPORT = { width: 390, height: 844 };
const SMALL_PHONE_VIEWPORT = { width: 320, height: 640 };

const SCREENSHOT_VARIANTS = {
  light: {},
  dark: { colorScheme: 'dark' },
  small: { viewport: SMALL_PHONE_VIEWPORT },
  'large-text': { viewport: SMALL_PHONE_VIEWPORT, colorScheme: 'dark' },
} as const;

function findChromium(): string | undefined {
  const paths = ['chromium', 'chromium-browser', 'google-chrome'].map((name) =>
    which.sync(name, { nothrow: true }),
  );
  return process.env.CHROMIUM_PATH ?? paths.find((path) => path !== null);
}

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: PHONE_VIEWPORT,
    locale: 'en-GB',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    // Keeps the notification prompt out of the tests that are not about it.
    storageState: {
      cookies: [],
      origins: [
        {
          origin: PREVIEW_URL,
          localStorage: [{ name: 'crisper.permission.notifications', value: 'granted' }],
        },
      ],
    },
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'flows', testIgnore: ['screenshots/**', 'benchmarks/**'] },
    { name: 'benchmarks', testDir: 'benchmarks', workers: 1 },
    ...Object.entries(SCREENSHOT_VARIANTS).map(([variant, options]) => ({
      name: `screenshots-${variant}`,
      testDir: 'screenshots',
      use: {
        deviceScaleFactor: 2,
        contextOptions: { reducedMotion: 'reduce' as const },
        ...options,
      },
    })),
  ],
  webServer: [
    {
      command: `poetry -C ../apps/api run python -m dev --temporary-database --host 127.0.0.1 --port ${API_PORT}`,
      env: { PUBLIC_URL: API_URL },
      url: `${API_URL}/health`,
      timeout: 120_000,
      // The default SIGKILL would leave the temporary database behind.
      gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
    },
    {
      command: `npm run export && npx serve dist --single --no-request-logging --listen tcp://127.0.0.1:${PREVIEW_PORT}`,
      cwd: '../dev/preview',
      env: {
        EXPO_PUBLIC_API_URL: API_URL,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        NO_UPDATE_CHECK: '1',
      },
      url: PREVIEW_URL,
      timeout: 600_000,
    },
  ],
});
