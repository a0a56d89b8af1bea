import { gzipSync } from 'node:zlib'
import type { Page } from '@playwright/test'
import { createBooking, createTestBusiness } from '@rentlark/dev/testing'
import { expect, NARROW_VIEWPORT, test } from '../support/web-test'

/** Checks the scripts that the English `page` has loaded: their gzipped size, and that none holds German text. */
const expectDownloadWithin = async (page: Page, maxKilobytes: number): Promise<void> => {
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

// The target is 200 kB. Sign-in misses it, and this limit only prevents further growth.
test('Sign-in loads at most 215 kB of gzipped JavaScript', async ({ page }) => {
  await page.goto('/')
  await expect(page.getByLabel('Email address')).toBeVisible()
  await expectDownloadWithin(page, 215)
})

// The target is 450 kB. The wide list misses it because of the data grid, and its limit only prevents further growth.
for (const { viewport, maxKilobytes } of [
  { viewport: NARROW_VIEWPORT, maxKilobytes: 450 },
  { viewport: { width: 1440, height: 900 }, maxKilobytes: 570 },
]) {
  test(`Bookings at ${viewport.width} px loads at most ${maxKilobytes} kB of gzipped JavaScript`, async ({
    server,
    openPage,
  }) => {
    const business = await createTestBusiness(server)
    await createBooking(business)
    const page = await openPage(business.manager, { name: 'bookings' }, { viewport })
    await expect(page.getByText('Transit van')).toBeVisible()
    await expectDownloadWithin(page, maxKilobytes)
  })
}
