import { gzipSync } from 'node:zlib'
import type { Page } from '@playwright/test'
import { createBooking, createTestBusiness } from '@rentlark/dev/testing'
import { expect, NARROW_VIEWPORT, test } from '../support/web-test'

/** Checks the scripts that the English `page` has loaded: their gzipped size, and that none holds German text. */
const expectDownloadWithin = async (page: Page, maxKilobytes: number): Promise<void> => {
  await page.waitForLoadState('networkidle')
  const urls = await page.evaluate(() => performance.getEntriesByType('resource').map(({ name }) => name))
  const scripts = await Promise.all(
    [...new Set(urls)].filter((url) => url.endsWith('.js')).map(async (url) => (await page.request.get(url)).text()),
  )
  const kilobytes = scripts.reduce((total, script) => total + gzipSync(script).length, 0) / 1000
  console.log(`${test.info().title}: ${kilobytes.toFixed(1)} kB in ${scripts.length} files`)

  expect(kilobytes).toBeLessThanOrEqual(maxKilobytes)
  expect(
    ['Keep editing', 'Weiter bearbeiten'].filter((text) => scripts.some((script) => script.includes(text))),
  ).toEqual(['Keep editing'])
}

test('Sign-in loads at most 200 kB of gzipped JavaScript', async ({ page }) => {
  await page.goto('/')
  await expect(page.getByLabel('Email address')).toBeVisible()
  await expectDownloadWithin(page, 200)
})

for (const viewport of [NARROW_VIEWPORT, { width: 1440, height: 900 }]) {
  test(`Bookings at ${viewport.width} px loads at most 450 kB of gzipped JavaScript`, async ({ server, openPage }) => {
    const business = await createTestBusiness(server)
    await createBooking(business)
    const page = await openPage(business.manager, { name: 'bookings' }, { viewport })
    await expect(page.getByText('Transit van')).toBeVisible()
    await expectDownloadWithin(page, 450)
  })
}
