import { useEffect, useRef, type RefObject } from 'react'
import { useLocation } from 'react-router'

/**
 * A browser drops the focus when its element is disabled or removed. This returns it to that element once it is enabled
 * again, or to its nearest focusable ancestor within `container`. Returns the function that stops it.
 */
const startFocusRecovery = (container: HTMLElement): (() => void) => {
  let focusPath: HTMLElement[] = []

  const handleFocusIn = (event: FocusEvent): void => {
    focusPath = event.composedPath().filter((target) => target instanceof HTMLElement)
  }
  const handleFocusOut = ({ relatedTarget }: FocusEvent): void => {
    const isMovingToPopup = relatedTarget instanceof Element && relatedTarget.closest('[role="presentation"]')
    // Chromium sends this event before it removes the element.
    queueMicrotask(() => {
      const isBlurredByUser = !isMovingToPopup && focusPath[0]?.isConnected && !focusPath[0].matches(':disabled')
      if (isBlurredByUser) {
        focusPath = []
      }
    })
  }
  const recoverFocus = (): void => {
    if (document.activeElement === document.body) {
      focusPath
        .find((element, index) => element.isConnected && (index === 0 || element.hasAttribute('tabindex')))
        ?.focus({ preventScroll: true })
    }
  }
  // The body is also the active element while the focus moves between two elements, so the check waits for a frame.
  const observer = new MutationObserver(() => requestAnimationFrame(recoverFocus))

  container.addEventListener('focusin', handleFocusIn)
  container.addEventListener('focusout', handleFocusOut)
  // Dialogs, whose removal also drops the focus, are outside `container`.
  observer.observe(document.body, { subtree: true, childList: true, attributeFilter: ['disabled'] })
  return () => {
    container.removeEventListener('focusin', handleFocusIn)
    container.removeEventListener('focusout', handleFocusOut)
    observer.disconnect()
  }
}

/** Returns the ref for the `main` element, which takes the focus after a navigation and keeps it from being lost. */
export const useMainFocus = (): RefObject<HTMLElement | null> => {
  const { pathname } = useLocation()
  const mainRef = useRef<HTMLElement>(null)
  const focusedPathname = useRef(pathname)

  useEffect(() => {
    if (pathname !== focusedPathname.current && !mainRef.current?.contains(document.activeElement)) {
      mainRef.current?.focus({ preventScroll: true })
    }
    focusedPathname.current = pathname
  }, [pathname])
  useEffect(() => (mainRef.current ? startFocusRecovery(mainRef.current) : undefined), [])

  return mainRef
}
