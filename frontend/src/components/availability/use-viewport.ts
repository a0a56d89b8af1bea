import { useLayoutEffect, useState, type RefObject } from 'react'

type Viewport = Record<'top' | 'left' | 'width' | 'height', number>

/** Tracks the scroll position and the inner size of an element. */
export const useViewport = (ref: RefObject<HTMLElement | null>): Viewport => {
  const [viewport, setViewport] = useState<Viewport>({ top: 0, left: 0, width: 0, height: 0 })

  useLayoutEffect(() => {
    const element = ref.current
    if (!element) {
      return
    }
    const measureElement = (): void =>
      setViewport({
        top: element.scrollTop,
        left: element.scrollLeft,
        width: element.clientWidth,
        height: element.clientHeight,
      })
    const observer = new ResizeObserver(measureElement)
    measureElement()
    observer.observe(element)
    element.addEventListener('scroll', measureElement, { passive: true })
    return () => {
      observer.disconnect()
      element.removeEventListener('scroll', measureElement)
    }
  }, [ref])

  return viewport
}
