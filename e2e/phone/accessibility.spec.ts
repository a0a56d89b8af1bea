import { listScreens } from '../screens/catalogue'
import { listControlFindings } from '../screens/control-checks'
import { loadDataState, VIEWERS } from '../screens/data-states'
import { listLayoutFindings } from '../screens/layout-checks'
import { createScreenDriver } from '../screens/screen-driver'
import { simulateFontScale } from '../screens/text-scale'
import { createPhoneStorageState } from '../support/app-hosts'
import { getText } from '../support/phone-actions'
import { expect, test } from '../support/phone-test'

test('every screen names its controls and fits 360 px, with very long names in text at 200%', async ({
  appUrl,
  server,
  createContext,
}) => {
  test.setTimeout(600_000)
  const state = await loadDataState(server, 'long')

  for (const viewer of VIEWERS) {
    const context = await createContext({
      storageState: createPhoneStorageState(appUrl, server.url, state.users[viewer]?.token),
      viewport: { width: 360, height: 740 },
    })
    const page = await context.newPage()
    const driver = createScreenDriver(page, 'phone')
    await simulateFontScale(page, 2)

    for (const { name, path } of listScreens('phone', viewer, state)) {
      expect(path, `the data has the records of ${name}`).not.toBeNull()
      await driver.openPath(path!)
      const findings = await Promise.all([
        getText(page, /^(Retry|Page not found)$/).allTextContents(),
        listControlFindings(page),
        listLayoutFindings(page),
      ])
      expect.soft(findings.flat(), name).toEqual([])
    }
    await page.close()
  }
})
