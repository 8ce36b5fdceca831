import { execSync } from 'node:child_process'
import { availableParallelism } from 'node:os'

import { defineConfig } from '@playwright/test'

const PHONE = { width: 390, height: 844 }

const SCREENSHOT_DEVICES = {
  phone: { viewport: PHONE, deviceScaleFactor: 2 },
  tablet: { viewport: { width: 1180, height: 820 } },
  'tablet-portrait': { viewport: { width: 820, height: 1180 } },
  'small-phone': { viewport: { width: 320, height: 568 }, deviceScaleFactor: 2 },
  'large-text': { viewport: PHONE, deviceScaleFactor: 2, fontScale: 2 },
}

function findChromium() {
  const command = 'command -v chromium || command -v chromium-browser || command -v google-chrome'
  return process.env.CHROMIUM_PATH ?? execSync(command, { encoding: 'utf8' }).trim()
}

export default defineConfig({
  outputDir: '../test-results',
  fullyParallel: true,
  workers: Math.max(2, availableParallelism() - 1),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: {
      executablePath: findChromium(),
      // A screenshot could otherwise be taken during a scroll animation.
      args: ['--disable-gpu', '--disable-smooth-scrolling'],
    },
    actionTimeout: 20_000,
    viewport: PHONE,
    // A device zone other than the island's.
    timezoneId: 'Europe/Lisbon',
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'test:flows', testDir: 'flows' },
    { name: 'test:accessibility', testDir: 'screens' },
    ...Object.entries(SCREENSHOT_DEVICES).map(([deviceName, options]) => ({
      name: `screenshots:${deviceName}`,
      testDir: 'screens',
      use: { ...options, screenshotDirectory: `screenshots/${deviceName}` },
    })),
  ],
})
