import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated'

import { isMistake } from '../../../../simulator'
import { Buzzer } from './Buzzer'
import { FireLamp } from './FireLamp'
import { PANEL_COLORS } from './panelColors'
import { PanelLabel } from './PanelLabel'
import { StatusLamps } from './StatusLamps'
import { TextDisplay } from './TextDisplay'
import { VerticalGradient } from './Textures'
import { ZoneWindows } from './ZoneWindows'

const RADIUS = 20
const SHAKE_OFFSETS = [-6, 6, -3, 3, 0]
const CABINET_STOPS = [
  { offset: 0, stopColor: PANEL_COLORS.cabinetTop },
  { offset: 1, stopColor: PANEL_COLORS.cabinetBottom }
]

/** Reanimated skips this animation under the reduce-motion setting. */
function useShakeOnMistake(attempt) {
  const offset = useSharedValue(0)

  useEffect(() => {
    if (!attempt || !isMistake(attempt)) return
    offset.set(withSequence(...SHAKE_OFFSETS.map((value) => withTiming(value, { duration: 50 }))))
  }, [attempt, offset])

  return useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }))
}

function Screw() {
  return (
    <View style={styles.screw}>
      <View style={styles.screwSlot} />
    </View>
  )
}

/** A P-type receiver's face. A screen reader gets it as one image with a spoken summary. */
export function ReceiverPanel({ receiverType, state, lastAttempt, isCompact }) {
  const { t, i18n } = useTranslation()
  const shakeStyle = useShakeOnMistake(lastAttempt)

  const { lamps, zones, isBuzzerOn } = state
  const display = state.display[i18n.language]
  const summary = t('training.panel.summary-a11y', {
    display: display.replace('\n', ', '),
    lamps: lamps.map((lamp) => t(`training.panel.lamps.${lamp}`)).join(', ')
  })
  const buzzerSummary = t(isBuzzerOn ? 'training.panel.buzzerOn-a11y' : 'training.panel.buzzerOff-a11y')

  return (
    <Animated.View
      accessible
      role="img"
      aria-label={`${summary} ${buzzerSummary}`}
      style={[styles.cabinet, isCompact && styles.compactCabinet, shakeStyle]}
    >
      <VerticalGradient radius={RADIUS - 1} stops={CABINET_STOPS} />
      <View style={styles.nameplate}>
        <Screw />
        <PanelLabel style={[styles.engraving, styles.model]}>
          {t('training.panel.model', { type: receiverType })}
        </PanelLabel>
        <PanelLabel color={PANEL_COLORS.trainingLabel} style={styles.engraving}>
          {t('training.panel.trainingUnit')}
        </PanelLabel>
        <Screw />
      </View>
      <View style={[styles.alarmRow, !isCompact && styles.tallAlarmRow]}>
        <FireLamp isLit={lamps.includes('fire')} />
        <Buzzer isOn={isBuzzerOn} />
      </View>
      <TextDisplay text={display} lastAttempt={lastAttempt} isCompact={isCompact} />
      <StatusLamps litLamps={lamps} isCompact={isCompact} />
      <ZoneWindows
        litZones={zones}
        isFireSignal={lamps.includes('fire') || lamps.includes('verify')}
        isCompact={isCompact}
      />
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  cabinet: {
    gap: 12,
    padding: 14,
    paddingTop: 10,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: PANEL_COLORS.cabinetEdge,
    backgroundColor: PANEL_COLORS.cabinetBottom
  },
  compactCabinet: { gap: 8, padding: 10, paddingTop: 8 },
  nameplate: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  engraving: { letterSpacing: 1 },
  model: { flex: 1 },
  screw: {
    justifyContent: 'center',
    width: 9,
    height: 9,
    padding: 1,
    borderRadius: 5,
    backgroundColor: PANEL_COLORS.screw,
    boxShadow: `0 0 0 1px ${PANEL_COLORS.recess}`,
    transform: [{ rotate: '-35deg' }]
  },
  screwSlot: { height: 1.5, backgroundColor: PANEL_COLORS.recess },
  alarmRow: { flexDirection: 'row', gap: 10 },
  tallAlarmRow: { minHeight: 50 }
})
