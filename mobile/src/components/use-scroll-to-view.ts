import { createContext, useCallback, useRef, type RefObject } from 'react'
import type { ScrollView, View } from 'react-native'
import { GUTTER } from '../config/theme'

/** `margin` is the space that stays visible above `view`. */
type ScrollToView = (view: Pick<View, 'measureLayout'>, margin?: number) => void

/** Scrolls the enclosing screen or sheet. */
export const ScrollToViewContext = createContext<ScrollToView | null>(null)

interface ScrollTarget<Scroller> {
  scrollRef: RefObject<Scroller | null>
  /** For the view that holds all of the scrolling content. */
  contentRef: RefObject<View | null>
  scrollToView: ScrollToView
}

export const useScrollToView = <Scroller extends Pick<ScrollView, 'scrollTo'>>(): ScrollTarget<Scroller> => {
  const scrollRef = useRef<Scroller>(null)
  const contentRef = useRef<View>(null)
  const scrollToView = useCallback<ScrollToView>((view, margin = GUTTER) => {
    if (contentRef.current) {
      view.measureLayout(contentRef.current, (_left, top) => scrollRef.current?.scrollTo({ y: top - margin }))
    }
  }, [])
  return { scrollRef, contentRef, scrollToView }
}
