import { useCallback, useEffect, useRef, useState } from 'react'

const FRAME_TIMEOUT_MS = 3000

/** `status` is 'connecting', then 'live' while `recordFrame` keeps being called, and otherwise 'stalled'. */
export function useStreamStatus(hasPlayer) {
  const [status, setStatus] = useState('connecting')
  const timerRef = useRef()

  const restartTimer = useCallback(() => {
    clearTimeout(timerRef.current)
    timerRef.current = setTimeout(() => setStatus('stalled'), FRAME_TIMEOUT_MS)
  }, [])

  useEffect(() => {
    if (!hasPlayer) return undefined
    restartTimer()
    return () => {
      clearTimeout(timerRef.current)
      setStatus('connecting')
    }
  }, [hasPlayer, restartTimer])

  function recordFrame() {
    setStatus('live')
    restartTimer()
  }

  return { status, recordFrame }
}
