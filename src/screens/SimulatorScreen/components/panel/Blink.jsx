import { useEffect } from 'react'
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming
} from 'react-native-reanimated'

// One flash a second, which stays below the three that can trigger a seizure.
const FADE_CONFIG = { duration: 500, easing: Easing.in(Easing.cubic) }

/** A view whose opacity dips to `minOpacity` and back. It stays lit under the reduce-motion setting. */
export function Blink({ minOpacity, style, ...props }) {
  const isMotionReduced = useReducedMotion()
  const opacity = useSharedValue(1)
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }))

  useEffect(() => {
    if (isMotionReduced) return undefined
    opacity.set(withRepeat(withTiming(minOpacity, FADE_CONFIG), -1, true))
    return () => cancelAnimation(opacity)
  }, [isMotionReduced, minOpacity, opacity])

  return <Animated.View style={[style, animatedStyle]} {...props} />
}
