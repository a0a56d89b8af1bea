import { AxeBuilder } from '@axe-core/playwright'
import { expect, type Locator, type Page } from '@playwright/test'
import type { TestServer } from '@rentlark/dev/testing'
import type { IsoDate } from '@rentlark/domain'
import { findSidewaysScroll } from '../screens/layout-checks'

const getPage = (scope: Page | Locator): Page => ('page' in scope ? scope.page() : scope)

export const clickButton = (scope: Page | Locator, name: string): Promise<void> =>
  scope.getByRole('button', { name, exact: true }).click()

/** Clicks the first link outside the header and the drawer whose name contains `name`. */
export const clickLink = (page: Page, name: string): Promise<void> =>
  page.getByRole('main').getByRole('link', { name }).first().click()

/** Opens the link in the next mail to `address` whose subject matches `subject`. */
export const openMailLink = async (page: Page, server: TestServer, address: string, subject: RegExp): Promise<void> => {
  const { text = '' } = await server.takeMail(address, subject)
  await page.goto(/http:\S+/.exec(text)![0])
}

/** Opens the dropdown or picker named `label`, and selects an option. */
export const selectOption = async (
  scope: Page | Locator,
  label: string,
  optionName: string | RegExp,
): Promise<void> => {
  await scope.getByRole('combobox', { name: label }).click()
  await getPage(scope).getByRole('option', { name: optionName }).click()
}

/** Types `date` into the date field named `label`, in any order of its sections. */
export const fillDate = async (scope: Page | Locator, label: string, date: IsoDate): Promise<void> => {
  const field = scope.getByRole('group', { name: label })
  const sectionNames = [/Year|Jahr/, /Month|Monat/, /Day|Tag/]
  for (const [index, digits] of date.split('-').entries()) {
    await field.getByRole('spinbutton', { name: sectionNames[index] }).pressSequentially(digits)
  }
}

/** Waits until the app can reload offline. Requires `test.use({ serviceWorkers: 'allow' })`. */
export const waitForServiceWorker = (page: Page): Promise<void> =>
  expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state), { timeout: 60_000 })
    .toBe('activated')

/** Describes each violation of WCAG 2.2 AA, and of the axe rules that have one of `extraTags`. */
export const listAxeViolations = async (page: Page, extraTags: string[] = []): Promise<string[]> => {
  const { violations } = await new AxeBuilder({ page })
    // The default mode opens a second page to merge the results of frames, which the app does not have.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa', ...extraTags])
    .analyze()
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))
}

/** Checks a dialog or a special state with axe, and for sideways scroll. accessibility.spec.ts checks every page. */
export const expectAccessible = async (page: Page): Promise<void> => {
  expect([...(await listAxeViolations(page)), ...(await page.evaluate(findSidewaysScroll))]).toEqual([])
}
