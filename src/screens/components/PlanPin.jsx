import { useContext, useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated'
import Svg, { Path, Text as SvgText } from 'react-native-svg'

import { FONTS, THEMES } from '../../styles'
import { isOpenAlarm } from '../../tools/alarms'
import { ZoomTransformContext } from '../../ui'

const HALO_SIZE = 72
const PIN_WIDTH = 30
const PIN_HEIGHT = 38
const PULSE_DURATION_MS = 1600

// Plans are drawn on white, so their pins use the light colours in both themes.
const { colors } = THEMES.light

function Pulse({ color }) {
  const progress = useSharedValue(0)
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 0.45 * (1 - progress.get()),
    transform: [{ scale: 0.3 + 0.8 * progress.get() }]
  }))

  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1))
  }, [progress])

  return (
    <>
      <View style={[styles.halo, styles.area, { backgroundColor: color }]} />
      <Animated.View style={[styles.halo, { backgroundColor: color }, animatedStyle]} />
    </>
  )
}

/** A pin whose tip is at the zone's coordinates. It keeps its size inside a ZoomView. */
export function PlanPin({ alarm, isSecondary = false }) {
  const zoomTransform = useContext(ZoomTransformContext)
  const { number, x, y } = alarm.zone
  const isOpen = isOpenAlarm(alarm)
  const color = isOpen ? colors[alarm.type] : colors.onSurfaceVariant
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: (isSecondary ? 0.75 : 1) / (zoomTransform?.get().scale ?? 1) }]
  }))

  return (
    <Animated.View
      testID={`plan-pin-${number}`}
      style={[styles.anchor, { left: `${x * 100}%`, top: `${y * 100}%` }, scaleStyle]}
    >
      {isOpen && !isSecondary && <Pulse color={color} />}
      <Svg width={PIN_WIDTH} height={PIN_HEIGHT} viewBox="0 0 30 38" style={styles.pin}>
        <Path
          d="M15 37C11 30 2 23 2 14a13 13 0 0 1 26 0c0 9-9 16-13 23z"
          fill={color}
          stroke={colors.surface}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <SvgText
          x={15}
          y={19}
          textAnchor="middle"
          fontFamily={FONTS.bold}
          fontSize={number < 100 ? 14 : 9}
          fill={colors.surface}
        >
          {number}
        </SvgText>
      </Svg>
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    width: HALO_SIZE,
    height: HALO_SIZE,
    marginLeft: -HALO_SIZE / 2,
    marginTop: -HALO_SIZE / 2,
    pointerEvents: 'none'
  },
  halo: { position: 'absolute', width: HALO_SIZE, height: HALO_SIZE, borderRadius: HALO_SIZE / 2 },
  area: { opacity: 0.18, transform: [{ scale: 0.7 }] },
  pin: { position: 'absolute', left: (HALO_SIZE - PIN_WIDTH) / 2, top: HALO_SIZE / 2 - PIN_HEIGHT }
})
