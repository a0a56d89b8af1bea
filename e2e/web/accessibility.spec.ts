import { listScreens } from '../screens/catalogue'
import { loadDataState, VIEWERS, type DataState } from '../screens/data-states'
import { listLayoutFindings } from '../screens/layout-checks'
import { COLOR_SCHEMES, createScreenDriver } from '../screens/screen-driver'
import { createWebStorageState } from '../support/app-hosts'
import { listAxeViolations } from '../support/web-actions'
import { expect, NARROW_VIEWPORT, test as webTest } from '../support/web-test'

const WIDE_VIEWPORT = { width: 1440, height: 900 }

const test = webTest.extend<object, { state: DataState }>({
  state: [async ({ server }, use) => use(await loadDataState(server, 'long')), { scope: 'worker', timeout: 300_000 }],
})

// One worker runs the whole file, so that the data is loaded once.
test.describe.configure({ mode: 'default', timeout: 900_000 })

for (const viewer of VIEWERS) {
  test(`every page of the ${viewer} passes axe, fits 360 px and leaves the console clean`, async ({
    server,
    state,
    createContext,
  }) => {
    const context = await createContext({
      storageState: createWebStorageState(server.url, state.users[viewer]?.token),
    })
    const page = await context.newPage()
    const driver = createScreenDriver(page, 'web')
    const warnings: string[] = []
    page.on('console', (message) => {
      if (message.type() === 'warning' && !message.text().includes('blocked by Playwright')) {
        warnings.push(message.text())
      }
    })

    const viewports = [WIDE_VIEWPORT, NARROW_VIEWPORT]
    for (const [index, { name, path }] of listScreens('web', viewer, state).entries()) {
      await test.step(name, async () => {
        expect(path, 'the data state has the records of the screen').not.toBeNull()
        await driver.openPath(path!)
        await expect.soft(page.getByRole('heading', { level: 1 })).not.toHaveText(/Page not found|could not be shown/)
        for (const viewport of viewports) {
          await driver.setViewport(viewport)
          expect.soft(await listLayoutFindings(page), `${name} at ${viewport.width} px`).toEqual([])
        }
        // axe is slow, so each four consecutive screens share out the combinations of viewport and colour scheme.
        await driver.setColorScheme(COLOR_SCHEMES[Math.floor(index / 2) % 2]!)
        expect.soft([...(await listAxeViolations(page, ['best-practice'])), ...warnings.splice(0)], name).toEqual([])
        viewports.reverse()
      })
    }
  })
}
