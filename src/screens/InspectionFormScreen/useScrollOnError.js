import { useImperativeHandle, useRef } from 'react'

/**
 * Returns the ref for a field that isn't a text input. A failed submit calls `focus()` on the first
 * invalid field, which for this one scrolls the referenced view into sight.
 */
export function useScrollOnError(field, scrollToView) {
  const viewRef = useRef(null)
  useImperativeHandle(field.ref, () => ({ focus: () => scrollToView(viewRef.current) }), [scrollToView])
  return viewRef
}
