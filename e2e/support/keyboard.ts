import { expect, type Locator, type Page } from '@playwright/test'

const MAX_TAB_COUNT = 60

/** Runs in the browser. Describes why a keyboard user cannot see the focused element, or returns null. */
const findFocusFault = (): string | null => {
  const element = document.activeElement
  // The focus passes through the browser's own controls at the end of the document.
  if (!element || element === document.body) {
    return null
  }
  const control = element.closest('.MuiInputBase-root, .MuiPickersInputBase-root, label') ?? element
  const hasIndicator =
    control.matches('.Mui-focused') ||
    [element, element.parentElement!].some((candidate) => getComputedStyle(candidate).outlineStyle !== 'none')
  const { left, top, width, height } = control.getClientRects()[0]!
  const isExposed = control.parentElement!.contains(document.elementFromPoint(left + width / 2, top + height / 2))
  return hasIndicator && isExposed
    ? null
    : `${hasIndicator ? 'obscured' : 'no focus indicator'}: ${element.outerHTML.slice(0, 200)}`
}

/** Runs in the browser. Returns the key that moves the focus towards `element`, or null once it is there. */
const selectTabKey = (element: Element): string | null => {
  if (element.contains(document.activeElement)) {
    return null
  }
  return document.activeElement!.compareDocumentPosition(element) & Node.DOCUMENT_POSITION_FOLLOWING
    ? 'Tab'
    : 'Shift+Tab'
}

/** Moves the focus to `target` with Tab or Shift+Tab, and checks that it is visible at each stop. */
export const tabTo = async (target: Locator): Promise<void> => {
  const page = target.page()
  await expect(target).toBeEnabled()
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount++) {
    const key = await target.evaluate(selectTabKey)
    if (!key) {
      return
    }
    await page.keyboard.press(key)
    await expect.poll(() => page.evaluate(findFocusFault)).toBeNull()
  }
  throw new Error(`${target} was not reached within ${MAX_TAB_COUNT} presses of Tab`)
}

export const pressOn = async (target: Locator, key = 'Enter'): Promise<void> => {
  await tabTo(target)
  await target.page().keyboard.press(key)
}

export const typeInto = async (target: Locator, text: string): Promise<void> => {
  await tabTo(target)
  await target.page().keyboard.insertText(text)
}

/** Waits until `content` is shown, and checks that the focus has not fallen back to the start of the document. */
export const expectFocusInMain = async (page: Page, content: Locator): Promise<void> => {
  await expect(content).toBeVisible()
  await expect(page.locator('main:focus-within')).toBeVisible()
}
