import {execFileSync} from 'node:child_process';
import {defineConfig} from '@playwright/test';
import {getLocalUrl} from './dev/server/environment';

export default defineConfig({
  outputDir: 'build/playwright',
  reporter: 'list',
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: {timeout: 30_000},
  use: {
    baseURL: getLocalUrl('preview'),
    actionTimeout: 30_000,
    viewport: {width: 390, height: 844},
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: execFileSync('which', ['chromium'], {encoding: 'utf8'}).trim()},
  },
  projects: [
    {name: 'flows', testDir: 'e2e/flows'},
    {name: 'screenshots', testDir: 'e2e/screenshots', timeout: 600_000},
  ],
});
