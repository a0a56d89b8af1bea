import type { Page } from '@playwright/test'

/** Runs in the browser. react-native-web gives a `tabindex` to everything that responds to a press. */
const findIncompleteControls = (): string[] =>
  [...document.querySelectorAll<HTMLElement>('[tabindex], button, input, textarea')]
    .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden="true"]'))
    .flatMap((control) => {
      const role = control.role ?? (control.matches('input, textarea') ? 'textbox' : '')
      const name = (control.ariaLabel ?? control.innerText).replace(/\p{Private_Use}/gu, '').trim()
      const missingPart =
        (!role && 'role') ||
        (!name && 'name') ||
        (['checkbox', 'radio', 'switch'].includes(role) && control.ariaChecked === null && 'state')
      return missingPart ? [`control without a ${missingPart}: ${role} "${name.slice(0, 40)}"`] : []
    })

/** Describes each control of the phone app that lacks a role, a name or a checked state. */
export const listControlFindings = (page: Page): Promise<string[]> => page.evaluate(findIncompleteControls)
