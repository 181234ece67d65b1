const { execSync } = require('node:child_process');
const { defineConfig } = require('@playwright/test');

const PREVIEW_URL = 'http://127.0.0.1:8099';

function findChromium() {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  try {
    const command =
      'command -v chromium || command -v chromium-browser || command -v google-chrome';
    return execSync(command, { encoding: 'utf8' }).trim();
  } catch {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
}

module.exports = defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
  },
  // Serves the output of `npm run build:preview`.
  webServer: {
    command: `serve dev/dist --listen ${PREVIEW_URL.replace('http', 'tcp')} --no-clipboard --no-compression`,
    url: PREVIEW_URL,
    env: { NO_UPDATE_CHECK: '1' },
  },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'tests/e2e', testMatch: 'screenshots.ts' },
    { name: 'timings', testDir: 'benchmarks', testMatch: 'screenTimings.ts', timeout: 900_000 },
  ],
});
