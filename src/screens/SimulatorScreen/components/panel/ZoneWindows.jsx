import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { ZONE_WINDOWS } from '../../../../simulator'
import { Blink } from './Blink'
import { PANEL_COLORS } from './panelColors'
import { PanelLabel } from './PanelLabel'

const FIRE_COLORS = { light: PANEL_COLORS.redLens, label: PANEL_COLORS.litLabel }
const FAULT_COLORS = { light: PANEL_COLORS.amber, label: PANEL_COLORS.bezel }

export function ZoneWindows({ litZones, isFireSignal, isCompact }) {
  const { t } = useTranslation()
  const { light, label } = isFireSignal ? FIRE_COLORS : FAULT_COLORS
  const lightStyle = [
    StyleSheet.absoluteFill,
    styles.light,
    { backgroundColor: light, boxShadow: `0 0 12px ${light}` }
  ]

  return (
    <View style={styles.windows}>
      {ZONE_WINDOWS.map((zone) => {
        const isLit = litZones.includes(zone)
        return (
          <View
            key={zone}
            style={[styles.window, isCompact && styles.compactWindow, isLit && styles.litWindow]}
          >
            {isLit && <Blink minOpacity={0.6} style={lightStyle} />}
            <PanelLabel color={isLit ? label : PANEL_COLORS.label}>
              {t(`training.panel.zones.${zone}`)}
            </PanelLabel>
          </View>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  windows: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 3,
    padding: 4,
    borderRadius: 10,
    backgroundColor: PANEL_COLORS.bezel,
    boxShadow: `0 1px 0 ${PANEL_COLORS.highlight}`
  },
  window: {
    flexBasis: '15%',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 28,
    borderRadius: 6,
    backgroundColor: PANEL_COLORS.unlitWindow,
    boxShadow: `inset 0 1px 0 ${PANEL_COLORS.highlight}`
  },
  compactWindow: { minHeight: 22 },
  litWindow: { zIndex: 1 },
  light: { borderRadius: 6 }
})
