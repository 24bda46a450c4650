import { useCallback, useEffect, useRef } from 'react'

/** Returns a function that reads the whole seconds, on the monotonic clock, that `isRunning` has been true. */
export function useStopwatch(isRunning) {
  const accumulatedMs = useRef(0)
  const resumedAtMs = useRef(null)

  useEffect(() => {
    if (!isRunning) return undefined
    resumedAtMs.current = performance.now()
    return () => {
      accumulatedMs.current += performance.now() - resumedAtMs.current
      resumedAtMs.current = null
    }
  }, [isRunning])

  return useCallback(() => {
    const runningMs = resumedAtMs.current === null ? 0 : performance.now() - resumedAtMs.current
    return Math.floor((accumulatedMs.current + runningMs) / 1000)
  }, [])
}
