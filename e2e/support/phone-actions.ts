import type { Locator, Page } from '@playwright/test'

/** Finds text on the current screen. The screens below it, and the closed drawer, stay in the document. */
export const getText = (page: Page, text: string | RegExp, options?: { exact?: boolean }): Locator =>
  page.getByText(text, options).and(page.locator(':not([aria-hidden="true"] *)'))

/** Opens the drawer, and taps the entry named `label`. */
export const openDrawerEntry = async (page: Page, label: string): Promise<void> => {
  await page.getByRole('button', { name: /^(Menu|Menü)$/ }).click()
  await page.getByRole('navigation').getByRole('button', { name: label, exact: true }).click()
}

/** Opens the dropdown or picker named `label`, and selects an option. `search` finds one far down a long list. */
export const selectOption = async (
  page: Page,
  label: string,
  optionName: string | RegExp,
  search?: string,
): Promise<void> => {
  await page.getByRole('combobox', { name: label }).click()
  const sheet = page.getByRole('dialog', { name: label })
  if (search) {
    await sheet.getByRole('searchbox').fill(search)
  }
  await sheet.getByRole('radio', { name: optionName }).click()
}

/** Sets the date field named `label`. `value` is `YYYY-MM-DD`, or `YYYY-MM-DDTHH:mm` for a field with a time. */
export const fillDate = async (page: Page, label: string, value: string): Promise<void> => {
  await page.getByRole('combobox', { name: label }).click()
  const sheet = page.getByRole('dialog', { name: label })
  await sheet.getByRole('textbox').fill(value)
  await sheet.getByRole('button', { name: /^(Done|Fertig)$/ }).click()
}

/** Ends the app and starts it again. As on a phone, this works offline too. */
export const restartApp = async (page: Page): Promise<void> => {
  await page.route(`${new URL(page.url()).origin}/**`, async (route) => {
    const response = await fetch(route.request().url())
    await route.fulfill({
      contentType: response.headers.get('content-type') ?? undefined,
      body: Buffer.from(await response.arrayBuffer()),
    })
  })
  await page.goto('/')
}

/** Returns the `tel:` or `mailto:` address that the app passes to `Linking` when `button` is tapped. */
export const captureOpenedUrl = async (button: Locator): Promise<string> => {
  const session = await button.page().context().newCDPSession(button.page())
  await session.send('Page.enable')
  const openedUrl = new Promise<{ url: string }>((resolve) => {
    session.on('Page.frameRequestedNavigation', resolve)
    session.on('Page.windowOpen', resolve)
  })
  await button.click()
  return (await openedUrl).url
}
