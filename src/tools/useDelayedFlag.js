import { useEffect, useState } from 'react'

/** Becomes true once `flag` has been true for `delayMs`, and false as soon as `flag` is. */
export function useDelayedFlag(flag, delayMs) {
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false)

  useEffect(() => {
    if (!flag) return undefined
    const timer = setTimeout(() => setHasDelayElapsed(true), delayMs)
    return () => {
      clearTimeout(timer)
      setHasDelayElapsed(false)
    }
  }, [flag, delayMs])

  return flag && hasDelayElapsed
}
