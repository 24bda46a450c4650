import { useState } from 'react'

const TOP_OFFSET = 48

/** Tracks whether a list's first card, where a fire appears, is in view. */
export function useIsScrolledToTop() {
  const [isScrolledToTop, setIsScrolledToTop] = useState(true)
  return {
    isScrolledToTop,
    handleScroll: (event) => setIsScrolledToTop(event.nativeEvent.contentOffset.y < TOP_OFFSET)
  }
}
