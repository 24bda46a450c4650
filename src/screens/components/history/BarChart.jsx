import { View } from 'react-native'

import { useStyles } from '../../../styles'
import { Text } from '../../../ui'

const EMPTY_BAR_HEIGHT = 3
const MIN_BAR_HEIGHT = 6
// With more bars than this, only the tallest has room for its number.
const MAX_WIDE_BAR_COUNT = 14

/** `description` replaces the picture for screen readers. `axisLabels` are spread evenly. */
export function BarChart({ counts, axisLabels, description, height, hasValues }) {
  const styles = useStyles(createStyles)
  const maxCount = Math.max(...counts)
  const isDense = counts.length > MAX_WIDE_BAR_COUNT

  function getAxisLabelStyle(index) {
    if (index === 0) return styles.firstAxisLabel
    return index === axisLabels.length - 1 ? styles.lastAxisLabel : styles.innerAxisLabel
  }

  return (
    <View accessible role="img" aria-label={description}>
      <View style={[styles.bars, isDense && styles.denseBars]}>
        {counts.map((count, index) => (
          <View key={index} style={styles.column}>
            {hasValues && count > 0 && (!isDense || index === counts.indexOf(maxCount)) && (
              <Text
                variant="captionStrong"
                isTabular
                isCentered
                maxFontSizeMultiplier={1.2}
                style={styles.value}
              >
                {count}
              </Text>
            )}
            <View
              style={
                count > 0
                  ? [styles.bar, { height: Math.max(MIN_BAR_HEIGHT, (height * count) / maxCount) }]
                  : styles.emptyBar
              }
            />
          </View>
        ))}
      </View>
      <View style={styles.axis}>
        {axisLabels.map((label, index) => (
          <Text
            key={index}
            variant="caption"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={1.5}
            style={getAxisLabelStyle(index)}
          >
            {label}
          </Text>
        ))}
      </View>
    </View>
  )
}

const createStyles = ({ colors, spacing }) => ({
  bars: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between', gap: 6 },
  denseBars: { gap: 2 },
  column: { flex: 1, gap: 2, maxWidth: 64 },
  value: { marginHorizontal: -spacing.sm },
  bar: { borderRadius: 4, backgroundColor: colors.primary },
  emptyBar: { height: EMPTY_BAR_HEIGHT, borderRadius: 2, backgroundColor: colors.outlineVariant },
  axis: { flexDirection: 'row', marginTop: 6 },
  firstAxisLabel: { flex: 1 },
  innerAxisLabel: { flex: 2, textAlign: 'center' },
  lastAxisLabel: { flex: 1, textAlign: 'right' }
})
