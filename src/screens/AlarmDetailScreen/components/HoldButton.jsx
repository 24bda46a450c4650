import { useCallback, useLayoutEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, AppState, Pressable } from 'react-native'
import { trigger as triggerHaptic } from 'react-native-haptic-feedback'
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming
} from 'react-native-reanimated'

import { useStyles } from '../../../styles'
import { Icon, Text } from '../../../ui'

const HOLD_DURATION_MS = 2000
// The hold ends with a timer of its own, so a release queued behind a stalled JavaScript thread is
// handled before the hold completes.
const FINAL_INTERVAL_MS = 200
const TRACK_COLOR = '#6B1218'

// The fill shows the time left, so it also runs with reduced motion, where it would otherwise start full.
const FILL_ANIMATION = { duration: HOLD_DURATION_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never }

/**
 * Calls `onComplete` after an uninterrupted 2 s hold. Releasing, leaving the app or unmounting
 * cancels it. A screen reader starts the same countdown from its actions menu.
 */
export function HoldButton({ onComplete }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const [isHeld, setIsHeld] = useState(false)
  const timer = useRef(null)
  const progress = useSharedValue(0)
  const fillStyle = useAnimatedStyle(() => ({ width: `${progress.get() * 100}%` }))

  const cancelHold = useCallback(() => {
    clearTimeout(timer.current)
    progress.set(0)
    setIsHeld(false)
  }, [progress])

  // A layout effect cleans up in the commit that unmounts the button, before any timer can run.
  useLayoutEffect(() => {
    const appStateSubscription = AppState.addEventListener('change', cancelHold)
    return () => {
      appStateSubscription.remove()
      cancelHold()
    }
  }, [cancelHold])

  function completeHold() {
    cancelHold()
    triggerHaptic('notificationSuccess')
    onComplete()
  }

  // Every touch starts from zero, because rapid taps suppress Pressable's onPressOut.
  function startHold() {
    cancelHold()
    setIsHeld(true)
    triggerHaptic('impactMedium')
    progress.set(withTiming(1, FILL_ANIMATION))
    timer.current = setTimeout(() => {
      timer.current = setTimeout(completeHold, FINAL_INTERVAL_MS)
    }, HOLD_DURATION_MS - FINAL_INTERVAL_MS)
  }

  function handleAccessibilityAction({ nativeEvent }) {
    if (nativeEvent.actionName !== 'startCountdown') return
    AccessibilityInfo.announceForAccessibility(t('reset.hold.countdown-a11y'))
    startHold()
  }

  return (
    <Pressable
      role="button"
      aria-label={t('reset.hold.label')}
      accessibilityHint={t('reset.hold.hint-a11y')}
      accessibilityActions={[{ name: 'startCountdown', label: t('reset.hold.action-a11y') }]}
      onAccessibilityAction={handleAccessibilityAction}
      onPressIn={startHold}
      onPressOut={cancelHold}
      onTouchEnd={cancelHold}
      onTouchCancel={cancelHold}
      style={styles.button}
    >
      <Animated.View style={[styles.fill, fillStyle]} />
      <Icon name="gesture-tap-hold" size={22} color="onFireFill" />
      <Text variant="bodyStrong" color="onFireFill" isCentered style={styles.label}>
        {t(isHeld ? 'reset.hold.holding' : 'reset.hold.label')}
      </Text>
    </Pressable>
  )
}

const createStyles = ({ colors, spacing, radius }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 64,
    padding: spacing.md,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: TRACK_COLOR
  },
  fill: { position: 'absolute', top: 0, bottom: 0, left: 0, backgroundColor: colors.fireFill },
  label: { flexShrink: 1, userSelect: 'none' }
})
