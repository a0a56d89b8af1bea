import { join, relative } from 'node:path'
import { fileURLToPath } from 'node:url'
import type { Language } from '@rentlark/lang'
import { listScreens, type AppName, type Screen } from '../screens/catalogue'
import { VIEWERS, type DataState } from '../screens/data-states'
import { listLayoutFindings } from '../screens/layout-checks'
import { createScreenDriver } from '../screens/screen-driver'
import { simulateFontScale } from '../screens/text-scale'
import { collectBrowserErrors } from '../support/browser-errors'
import type { CaptureEnvironment } from './environment'
import type { CaptureOptions } from './options'

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../.data/screenshots', import.meta.url))
const DEFAULT_WIDTHS: Record<AppName, number[]> = { web: [360, 1440], phone: [390] }
const MAX_TOUCH_WIDTH = 1024
const MIN_HEIGHT = 740
const MAX_HEIGHT = 4000

/** The screens that one browser profile captures. */
interface Batch {
  app: AppName
  language: Language
  token: string | undefined
  screens: Screen[]
  outputDirectory: string
}

/** Runs in the browser. Returns the height that the web page, or the phone's scroll view, hides below the viewport. */
const measureHiddenHeight = (app: AppName): number => {
  const scrollViews = [...document.querySelectorAll('div:not([aria-hidden="true"] *)')].filter(
    (element) => app === 'phone' && getComputedStyle(element).overflowY === 'auto',
  )
  return Math.max(...[document.documentElement, ...scrollViews].map((view) => view.scrollHeight - view.clientHeight))
}

const captureBatch = async (
  environment: CaptureEnvironment,
  options: CaptureOptions,
  { app, language, token, screens, outputDirectory }: Batch,
): Promise<void> => {
  const widths = [...(options.widths ?? DEFAULT_WIDTHS[app])]
  const page = await environment.createPage(app, token, {
    locale: language,
    viewport: { width: widths[0]!, height: MIN_HEIGHT },
  })
  if (app === 'phone' && options.fontScale) {
    await simulateFontScale(page, options.fontScale)
  }
  const driver = createScreenDriver(page, app)
  const devTools = await page.context().newCDPSession(page)
  const browserErrors: string[] = []
  collectBrowserErrors(page.context(), browserErrors)

  for (const { name, path } of screens) {
    await driver.openPath(path!)
    for (const width of widths) {
      await devTools.send('Emulation.setTouchEmulationEnabled', {
        enabled: app === 'phone' || width <= MAX_TOUCH_WIDTH,
      })
      await driver.setViewport({ width, height: MIN_HEIGHT })
      const findings = [...(await listLayoutFindings(page)), ...browserErrors.splice(0)]
      const height = Math.min(MIN_HEIGHT + (await page.evaluate(measureHiddenHeight, app)), MAX_HEIGHT)
      await driver.setViewport({ width, height })
      const basePath = join(outputDirectory, `${name}-${width}`)
      for (const colorScheme of options.colorSchemes) {
        await driver.setColorScheme(colorScheme)
        await page.screenshot({ path: `${basePath}-${colorScheme}.png`, animations: 'disabled' })
      }
      console.log([relative(OUTPUT_DIRECTORY, basePath), ...findings].join('\n  '))
    }
    // The next screen starts at the current width, which saves a layout.
    widths.reverse()
  }
  await page.context().close()
}

/** Captures each combination of `options` into .data/screenshots, and prints the findings of the layout checks. */
export const captureScreens = async (
  environment: CaptureEnvironment,
  state: DataState,
  options: CaptureOptions,
): Promise<void> => {
  const combinations = options.apps.flatMap((app) =>
    options.languages.flatMap((language) => VIEWERS.map((viewer) => ({ app, language, viewer }))),
  )
  for (const { app, language, viewer } of combinations) {
    const screens = listScreens(app, viewer, state).filter(({ name, path }) => path && options.namePattern.test(name))
    if (screens.length > 0) {
      const user = state.users[viewer]
      await user?.updateAccount({ body: { language } })
      const outputDirectory = join(OUTPUT_DIRECTORY, `${app}-${state.name}-${language}`)
      await captureBatch(environment, options, { app, language, token: user?.token, screens, outputDirectory })
    }
  }
  console.log(`The screenshots are in ${OUTPUT_DIRECTORY}`)
}
