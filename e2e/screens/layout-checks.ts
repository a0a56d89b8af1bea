import type { Page } from '@playwright/test'

// The `find` functions run in the browser, so each is self-contained and declares no function of its own.

export const findSidewaysScroll = (): string[] => {
  const { scrollWidth, clientWidth } = document.documentElement
  return scrollWidth > clientWidth ? [`sideways scroll: ${scrollWidth - clientWidth} px`] : []
}

/** Finds text that an ancestor or the viewport cuts off, with neither an ellipsis nor a way to scroll to it. */
const findClippedText = (): string[] => {
  const findings: string[] = []
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT)
  const range = document.createRange()
  while (walker.nextNode()) {
    const { parentElement, textContent } = walker.currentNode
    const isVisible = parentElement?.checkVisibility({ visibilityProperty: true, opacityProperty: true })
    if (!textContent?.trim() || !isVisible || parentElement?.closest('[aria-hidden="true"], textarea')) {
      continue
    }
    range.selectNode(walker.currentNode)
    const textBox = range.getBoundingClientRect()
    for (let ancestor = parentElement; ancestor; ancestor = ancestor.parentElement) {
      const { overflowX, overflowY, textOverflow, webkitLineClamp } = getComputedStyle(ancestor)
      if (overflowX === 'visible' && ancestor.parentElement) {
        continue
      }
      const box = ancestor.getBoundingClientRect()
      const isIntended = box.width <= 1 || textOverflow === 'ellipsis' || webkitLineClamp !== 'none'
      const isCutSideways =
        !/auto|scroll/.test(overflowX) && (textBox.right > box.right + 1 || textBox.left < box.left - 1)
      const isCutBelow = overflowY === 'hidden' && textBox.bottom > box.bottom + 3
      if (!isIntended && (isCutSideways || isCutBelow)) {
        findings.push(`clipped text: "${textContent.slice(0, 40)}"`)
      }
      break
    }
  }
  return findings
}

/** Finds controls under 44 px for touch, or WCAG's 24 px for a mouse. Links within text are exempt, as in WCAG. */
const findSmallTargets = (): string[] => {
  const minSize = matchMedia('(pointer: coarse)').matches ? 44 : 24
  const roles = ['button', 'link', 'tab', 'menuitem', 'option', 'radio', 'checkbox', 'switch']
  const selector = ['a[href]', 'button', 'input', ...roles.map((role) => `[role="${role}"]`)].join()
  return [...document.querySelectorAll<HTMLElement>(selector)].flatMap((control) => {
    const target = control.closest('label, .MuiInputBase-root, .MuiPickersInputBase-root') ?? control
    const box = target.getBoundingClientRect()
    // A pseudo-element can extend a target.
    const extension = getComputedStyle(target, '::before')
    const width = Math.max(box.width, parseFloat(extension.width) || 0)
    const height = Math.max(box.height, parseFloat(extension.height) || 0)
    const isExempt =
      width <= 1 ||
      !control.checkVisibility({ visibilityProperty: true }) ||
      control.closest('[aria-hidden="true"]') ||
      getComputedStyle(target).display === 'inline'
    return isExempt || Math.round(Math.min(width, height)) >= minSize
      ? []
      : [
          `small target: "${(control.ariaLabel ?? control.innerText).slice(0, 40)}" ${Math.round(width)}x${Math.round(height)}`,
        ]
  })
}

/** Finds ids, enum values, message keys, placeholders, ISO dates and JavaScript values in the visible text. */
const findRawValues = (): string[] => {
  const text = document.body.innerText.replace(/\S+@\S+|https?:\S+/g, '')
  const patterns = [
    /\b[\da-f]{8}-[\da-f]{4}-[\da-f-]{22}\b/g,
    /\b[a-z]{2,}(_[a-z]{2,})+\b/g,
    /\b[a-z][a-zA-Z]{2,}(\.[a-z]\w+)+\b/g,
    /\{\w+\}/g,
    /\b\d{4}-\d\d-\d\d\b/g,
    /\b(undefined|null|NaN|Invalid Date)\b|\[object \w+\]/g,
  ]
  return patterns.flatMap((pattern) => text.match(pattern) ?? []).map((value) => `raw value: ${value}`)
}

/** Describes each sideways scroll, clipped text, small target and raw value on `page`. */
export const listLayoutFindings = async (page: Page): Promise<string[]> => {
  const findings = await Promise.all([
    page.evaluate(findSidewaysScroll),
    page.evaluate(findClippedText),
    page.evaluate(findSmallTargets),
    page.evaluate(findRawValues),
  ])
  return [...new Set(findings.flat())]
}
