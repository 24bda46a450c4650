import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import Svg, { Circle } from 'react-native-svg'

import { MAX_SCORE } from '../../../simulator'
import { useTheme } from '../../../styles'
import { Text } from '../../../ui'

const SIZE = 156
const MAX_FONT_SCALE = 1.5
const RING = { r: 72, fill: 'none', strokeWidth: 12 }
const CIRCUMFERENCE = 2 * Math.PI * RING.r

export function ScoreRing({ score }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const size = SIZE * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE)

  return (
    <View
      accessible
      role="img"
      aria-label={t('training.result.score-a11y', { score, maxScore: MAX_SCORE })}
      style={styles.ring}
    >
      <Svg width={size} height={size} viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}>
        <Circle {...RING} stroke={colors.outlineVariant} />
        {score > 0 && (
          <Circle
            {...RING}
            stroke={colors.primary}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * score) / MAX_SCORE, CIRCUMFERENCE]}
            transform="rotate(-90)"
          />
        )}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.texts]}>
        <Text variant="headline" isTabular maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.score}>
          {score}
        </Text>
        <Text variant="secondary" color="onSurfaceVariant" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t('training.result.maxScore', { maxScore: MAX_SCORE })}
        </Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center' },
  texts: { alignItems: 'center', justifyContent: 'center' },
  score: { fontSize: 50, lineHeight: 56, letterSpacing: -1.5 }
})
