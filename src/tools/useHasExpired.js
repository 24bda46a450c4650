import { useCallback, useSyncExternalStore } from 'react'

import { subscribeToResume } from './appState'

/** Whether the timestamp `deadline` has passed. A null deadline never passes. */
export function useHasExpired(deadline) {
  const subscribeToDeadline = useCallback(
    (listener) => {
      if (deadline === null) return () => {}
      // A timer can fire marginally early, and doesn't run at all while the app is suspended.
      const timer = setTimeout(listener, Math.max(0, deadline - Date.now()) + 20)
      const unsubscribe = subscribeToResume(listener)
      return () => {
        clearTimeout(timer)
        unsubscribe()
      }
    },
    [deadline]
  )
  return useSyncExternalStore(subscribeToDeadline, () => deadline !== null && Date.now() >= deadline)
}
