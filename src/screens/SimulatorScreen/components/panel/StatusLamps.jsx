import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { STATUS_LAMPS } from '../../../../simulator'
import { Blink } from './Blink'
import { PANEL_COLORS } from './panelColors'
import { PanelLabel } from './PanelLabel'

const { red, amber, green } = PANEL_COLORS
const LAMP_COLORS = {
  mains: green,
  callPoint: red,
  verify: amber,
  switch: amber,
  fault: amber,
  valve: red,
  pump: red,
  release: red
}

function StatusLamp({ lamp, isLit }) {
  const { t } = useTranslation()
  const color = LAMP_COLORS[lamp]
  const lightStyle = [styles.circle, { backgroundColor: color, boxShadow: `0 0 8px 1px ${color}` }]
  // As on a real receiver, the switch warning flashes and the other status lamps are steady.
  const light = lamp === 'switch' ? <Blink minOpacity={0} style={lightStyle} /> : <View style={lightStyle} />

  return (
    <View style={styles.lamp}>
      <View style={[styles.circle, styles.socket]}>
        {isLit && light}
        <View style={[styles.reflection, !isLit && styles.dimReflection]} />
      </View>
      <PanelLabel color={isLit ? PANEL_COLORS.litLabel : PANEL_COLORS.label}>
        {t(`training.panel.lamps.${lamp}`)}
      </PanelLabel>
    </View>
  )
}

export function StatusLamps({ litLamps, isCompact }) {
  return (
    <View style={[styles.lamps, isCompact && styles.compactLamps]}>
      {STATUS_LAMPS.map((lamp) => (
        <StatusLamp key={lamp} lamp={lamp} isLit={litLamps.includes(lamp)} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  lamps: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 10, paddingLeft: 4 },
  compactLamps: { rowGap: 6 },
  lamp: { flexDirection: 'row', alignItems: 'center', gap: 6, width: '25%' },
  circle: { width: 11, height: 11, borderRadius: 6 },
  socket: { backgroundColor: PANEL_COLORS.unlitLamp, boxShadow: `0 0 0 1.5px ${PANEL_COLORS.recess}` },
  reflection: {
    position: 'absolute',
    top: 2,
    left: 2,
    width: 4,
    height: 3,
    borderRadius: 2,
    opacity: 0.8,
    backgroundColor: PANEL_COLORS.litLabel
  },
  dimReflection: { opacity: 0.2 }
})
