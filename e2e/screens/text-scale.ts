import type { Page } from '@playwright/test'

const BUNDLE_URL_PATTERN = '**/_expo/static/js/web/index-*.js'

interface Fiber {
  return: Fiber | null
  memoizedProps?: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number }
}

/** Runs in the browser. Scales each `Text` and `TextInput` as a device does, within the limits in its props. */
const scaleTextElements = (fontScale: number): void => {
  const scaledElements = new WeakSet<Element>()
  const styleSheet = new CSSStyleSheet()
  document.adoptedStyleSheets = [styleSheet]
  new MutationObserver(() => {
    const elements = [...document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] span')]
    const sizes = elements
      .filter((element) => !scaledElements.has(element))
      .map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element)
        return { element, fontSize, lineHeight }
      })
    for (const { element, fontSize, lineHeight } of sizes) {
      let scale = fontScale
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'))!
      for (let fiber: Fiber | null = Reflect.get(element, fiberKey); fiber; fiber = fiber.return) {
        const { allowFontScaling = true, maxFontSizeMultiplier } = fiber.memoizedProps ?? {}
        scale = Math.min(scale, allowFontScaling ? maxFontSizeMultiplier || scale : 1)
      }
      const styleKey = `${fontSize} ${lineHeight} ${scale}`
      const selector = `[data-text-style="${styleKey}"]`
      if (!document.querySelector(selector)) {
        styleSheet.insertRule(
          `${selector} { font-size: calc(${fontSize} * ${scale}) !important; line-height: calc(${lineHeight} * ${scale}) !important }`,
        )
      }
      element.dataset.textStyle = styleKey
      scaledElements.add(element)
    }
  }).observe(document, { childList: true, subtree: true })
}

/** Simulates the system's text size for the phone app, which react-native-web fixes at 1. Call it before `goto`. */
export const simulateFontScale = async (page: Page, fontScale: number): Promise<void> => {
  await page.addInitScript(scaleTextElements, fontScale)
  await page.route(BUNDLE_URL_PATTERN, async (route) => {
    const response = await route.fetch()
    await route.fulfill({
      response,
      body: (await response.text()).replace(/fontScale: ?1,/g, `fontScale:${fontScale},`),
    })
  })
}
