import { useEffect } from 'react'
import { trigger as triggerHaptic } from 'react-native-haptic-feedback'

import { usePossibleFires } from '../components/usePossibleFires'

const PULSE_INTERVAL_MS = 1000

/** Pulses while `isBuzzerOn`, except during a real fire, when a vibration must mean only that fire. */
export function useBuzzerHaptics(isBuzzerOn) {
  const isPulsing = usePossibleFires().length === 0 && isBuzzerOn

  useEffect(() => {
    if (!isPulsing) return undefined
    const timer = setInterval(
      () => triggerHaptic('impactMedium', { enableVibrateFallback: true }),
      PULSE_INTERVAL_MS
    )
    return () => clearInterval(timer)
  }, [isPulsing])
}
