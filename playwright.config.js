import { defineConfig } from '@playwright/test'

import { findChromium } from './e2e/support/chromium'

export default defineConfig({
  testDir: 'e2e',
  testIgnore: '**/screenshots/**',
  globalSetup: require.resolve('./e2e/support/buildPreview'),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 20_000,
    locale: 'en-GB',
    timezoneId: 'Asia/Seoul',
    viewport: { width: 390, height: 844 },
    screenshot: 'only-on-failure',
    // Chromium treats a page that goOffline served as public, and then asks before it calls loopback.
    permissions: ['local-network-access'],
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost'
      ]
    }
  }
})
