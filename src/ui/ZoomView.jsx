import { createContext, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'

import { useStyles } from '../styles'
import { IconButton } from './IconButton'

const MAX_SCALE = 6
const STEP_FACTOR = 2
// `x` and `y` are fractions of the view's size, so a transform stays valid after a rotation.
const IDENTITY = { scale: 1, x: 0, y: 0 }

/** The shared value with the enclosing ZoomView's transform, for a child that keeps its own size. */
export const ZoomTransformContext = createContext(null)

/** Keeps the content's edges outside the view. */
function clampTransform({ scale, x, y }) {
  'worklet'
  const limit = (scale - 1) / 2
  return { scale, x: clamp(x, -limit, limit), y: clamp(y, -limit, limit) }
}

/** Scales by `factor` around `focus`, which is measured from the view's centre. */
function scaleTransform(transform, factor, focus) {
  'worklet'
  const scale = clamp(transform.scale * factor, 1, MAX_SCALE)
  const ratio = scale / transform.scale
  return clampTransform({
    scale,
    x: focus.x + (transform.x - focus.x) * ratio,
    y: focus.y + (transform.y - focus.y) * ratio
  })
}

function normalizePoint(x, y, { width, height }) {
  'worklet'
  return { x: x / width - 0.5, y: y / height - 0.5 }
}

/** Zooms its children by pinch, double tap or buttons, and pans them by drag. */
export function ZoomView({ isEnabled = true, children }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const size = useSharedValue({ width: 1, height: 1 })
  const transform = useSharedValue(IDENTITY)
  const contentStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get()
    const { width, height } = size.get()
    return { transform: [{ translateX: x * width }, { translateY: y * height }, { scale }] }
  })

  useEffect(() => {
    if (!isEnabled) transform.set(IDENTITY)
  }, [isEnabled, transform])

  function zoomBy(factor) {
    transform.set(withTiming(scaleTransform(transform.get(), factor, { x: 0, y: 0 })))
  }

  function handleLayout({ nativeEvent: { layout } }) {
    size.set({ width: layout.width, height: layout.height })
  }

  const pinch = Gesture.Pinch()
    .enabled(isEnabled)
    .onChange(({ scaleChange, focalX, focalY }) => {
      transform.set(scaleTransform(transform.get(), scaleChange, normalizePoint(focalX, focalY, size.get())))
    })
  const pan = Gesture.Pan()
    .enabled(isEnabled)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get()
      const { width, height } = size.get()
      transform.set(clampTransform({ scale, x: x + changeX / width, y: y + changeY / height }))
    })
  const doubleTap = Gesture.Tap()
    .enabled(isEnabled)
    .numberOfTaps(2)
    .maxDistance(24)
    .onEnd(({ x, y }) => {
      const factor = transform.get().scale > 1 ? 0 : MAX_SCALE / 2
      transform.set(withTiming(scaleTransform(transform.get(), factor, normalizePoint(x, y, size.get()))))
    })

  return (
    <>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
        <View collapsable={false} onLayout={handleLayout} style={styles.viewport}>
          <Animated.View style={[styles.content, contentStyle]}>
            <ZoomTransformContext value={transform}>{children}</ZoomTransformContext>
          </Animated.View>
        </View>
      </GestureDetector>
      {isEnabled && (
        <View style={styles.buttons}>
          <IconButton
            color="onBrand"
            icon="magnify-minus-outline"
            label={t('common.zoomOut')}
            onPress={() => zoomBy(1 / STEP_FACTOR)}
          />
          <IconButton
            color="onBrand"
            icon="magnify-plus-outline"
            label={t('common.zoomIn')}
            onPress={() => zoomBy(STEP_FACTOR)}
          />
        </View>
      )}
    </>
  )
}

const createStyles = ({ colors, spacing, radius }) => ({
  viewport: { flex: 1, overflow: 'hidden' },
  // A web view would otherwise take the touches.
  content: { flex: 1, pointerEvents: 'none' },
  buttons: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    flexDirection: 'row',
    borderRadius: radius.pill,
    backgroundColor: colors.backdrop
  }
})
