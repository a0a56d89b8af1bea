import { availableParallelism } from 'node:os'
import { defineConfig } from '@playwright/test'
import { CHROMIUM_ARGUMENTS, findChromium } from './support/chromium'

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Each worker runs a browser, and a server with up to 15 of PostgreSQL's default 100 connections.
  workers: Math.min(4, Math.ceil(availableParallelism() * 0.75)),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
    actionTimeout: 20_000,
    locale: 'en-US',
    timezoneId: 'UTC',
    reducedMotion: 'reduce',
    screenshot: 'only-on-failure',
    // Each new browser context would download the whole app. The offline tests allow the service worker.
    serviceWorkers: 'block',
  },
  projects: [
    { name: 'web', testDir: 'web', use: { viewport: { width: 1440, height: 900 } } },
    { name: 'phone', testDir: 'phone', use: { viewport: { width: 390, height: 844 }, isMobile: true, hasTouch: true } },
  ],
})
