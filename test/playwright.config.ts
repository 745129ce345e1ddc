import { defineConfig } from '@playwright/test'
import { chromiumOptions } from '@tornleaf/dev/serve/chromium'
import { loadRootEnv } from '@tornleaf/dev/serve/command'
import { PHONE } from './e2e/support/viewports'

loadRootEnv()

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/global-setup.ts',
  fullyParallel: true,
  forbidOnly: true,
  retries: 0,
  // Generous, so that only a real hang fails on a busy machine.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    // Each worker reads this file again, after the global setup has set it.
    baseURL: process.env.APP_URL,
    viewport: PHONE,
    locale: 'en-US',
    actionTimeout: 45_000,
    screenshot: 'only-on-failure',
    launchOptions: chromiumOptions(),
  },
})
