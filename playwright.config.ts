import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig, type PlaywrightTestConfig } from '@playwright/test';

import {
  API_URL,
  APP_URL,
  PHONE_VIEWPORT,
  TEMPORARY_API_PORT,
  TEMPORARY_APP_PORT,
  USES_RUNNING_SERVERS,
} from './e2e/support/environment';

const SERVER_START_TIMEOUT_MS = 600_000;
const TIME_ZONE = 'America/Chicago';
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath = CHROMIUM_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  ).find(existsSync);
  if (executablePath) return executablePath;
  throw new Error(`None of ${CHROMIUM_NAMES.join(', ')} is on PATH; set CHROMIUM_PATH`);
}

const temporaryServers: PlaywrightTestConfig['webServer'] = [
  {
    name: 'App',
    command: `(cd dev && npx expo export --platform web --clear) && npx expo serve dev/dist --port ${TEMPORARY_APP_PORT}`,
    env: { EXPO_PUBLIC_API_URL: API_URL, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    url: APP_URL,
    timeout: SERVER_START_TIMEOUT_MS,
  },
  {
    name: 'API',
    command: `.venv/bin/python -m dev serve --port ${TEMPORARY_API_PORT} --temporary-database`,
    cwd: 'server',
    // The seed schedules its shifts in local time.
    env: { TZ: TIME_ZONE },
    url: `${API_URL}/health`,
    timeout: SERVER_START_TIMEOUT_MS,
    // The server drops its database on SIGTERM.
    gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
  },
];

export default defineConfig({
  projects: [
    { name: 'acceptance', testDir: 'e2e/acceptance' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
  ],
  webServer: USES_RUNNING_SERVERS ? [] : temporaryServers,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // The map is drawn by a software renderer.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: PHONE_VIEWPORT,
    locale: 'en-GB',
    timezoneId: TIME_ZONE,
    contextOptions: { reducedMotion: 'reduce' },
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      args: ['--use-angle=swiftshader', '--enable-unsafe-swiftshader'],
    },
  },
});
