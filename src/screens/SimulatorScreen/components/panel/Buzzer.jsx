import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Svg, { Circle, Path } from 'react-native-svg'

import { Blink } from './Blink'
import { PANEL_COLORS } from './panelColors'
import { PanelLabel } from './PanelLabel'

const SVG_PROPS = { width: 56, height: 28, viewBox: '-28 -14 56 28' }
const SOUND_WAVES =
  'M17 -7 A18 18 0 0 1 17 7 M22 -11 A24 24 0 0 1 22 11 M-17 -7 A18 18 0 0 0 -17 7 M-22 -11 A24 24 0 0 0 -22 11'
const GRILLE_HOLES = [
  { radius: 0, holeCount: 1 },
  { radius: 4.6, holeCount: 6 },
  { radius: 9.2, holeCount: 12 }
].flatMap(({ radius, holeCount }) =>
  Array.from({ length: holeCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / holeCount
    return { cx: radius * Math.cos(angle), cy: radius * Math.sin(angle) }
  })
)

export function Buzzer({ isOn }) {
  const { t } = useTranslation()
  return (
    <View style={styles.buzzer}>
      <View>
        <Svg {...SVG_PROPS}>
          <Circle r={13} fill={PANEL_COLORS.recess} stroke={PANEL_COLORS.cabinetEdge} />
          {GRILLE_HOLES.map((position, index) => (
            <Circle key={index} {...position} r={1.3} fill={isOn ? PANEL_COLORS.amber : PANEL_COLORS.screw} />
          ))}
        </Svg>
        {isOn && (
          <Blink minOpacity={0.1} style={StyleSheet.absoluteFill}>
            <Svg {...SVG_PROPS}>
              <Path
                d={SOUND_WAVES}
                fill="none"
                stroke={PANEL_COLORS.amber}
                strokeWidth={2}
                strokeLinecap="round"
              />
            </Svg>
          </Blink>
        )}
      </View>
      <PanelLabel color={isOn ? PANEL_COLORS.litLabel : PANEL_COLORS.label}>
        {t('training.panel.buzzer')}
      </PanelLabel>
    </View>
  )
}

const styles = StyleSheet.create({
  buzzer: { alignItems: 'center', justifyContent: 'center' }
})
