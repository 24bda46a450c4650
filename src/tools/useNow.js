import { useEffect, useReducer } from 'react'

/** Returns the current timestamp, and renders the caller again every `intervalMs`. */
export function useNow(intervalMs = 1000) {
  const [, forceRender] = useReducer((renderCount) => renderCount + 1, 0)

  useEffect(() => {
    const timer = setInterval(forceRender, intervalMs)
    return () => clearInterval(timer)
  }, [intervalMs])

  return Date.now()
}
