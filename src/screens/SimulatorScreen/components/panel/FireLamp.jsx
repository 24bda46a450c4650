import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Blink } from './Blink'
import { PANEL_COLORS } from './panelColors'
import { PanelLabel } from './PanelLabel'
import { Stripes, VerticalGradient } from './Textures'

const RADIUS = 10
const GLOSS_STOPS = [
  { offset: 0, stopColor: 'white', stopOpacity: 0.2 },
  { offset: 0.48, stopColor: 'white', stopOpacity: 0.03 },
  { offset: 0.52, stopColor: 'black', stopOpacity: 0 },
  { offset: 1, stopColor: 'black', stopOpacity: 0.22 }
]

export function FireLamp({ isLit }) {
  const { t } = useTranslation()
  return (
    <View style={styles.lens}>
      {isLit && <Blink minOpacity={0.6} style={[StyleSheet.absoluteFill, styles.light]} />}
      <Stripes isVertical radius={RADIUS} spacing={5} opacity={0.1} />
      <VerticalGradient radius={RADIUS} stops={GLOSS_STOPS} />
      <PanelLabel
        variant="title"
        color={isLit ? PANEL_COLORS.litLabel : PANEL_COLORS.unlitFireLabel}
        style={styles.label}
      >
        {t('training.panel.fire')}
      </PanelLabel>
    </View>
  )
}

const styles = StyleSheet.create({
  lens: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
    backgroundColor: PANEL_COLORS.unlitFireLens,
    boxShadow: `0 0 0 2px ${PANEL_COLORS.recess}`
  },
  light: {
    borderRadius: RADIUS,
    backgroundColor: PANEL_COLORS.redLens,
    boxShadow: `0 0 22px ${PANEL_COLORS.redLens}`
  },
  label: { fontSize: 20, lineHeight: 26, letterSpacing: 4 }
})
