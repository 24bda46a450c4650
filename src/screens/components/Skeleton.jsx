import { View } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'

import { useServices } from '../../services/context'
import { useStyles, useTheme } from '../../styles'
import { Card } from '../../ui'

const SHIMMER_DURATION_MS = 1200

// The library reads the styles of its children instead of rendering them, so they must be plain Views.
function Shimmer({ children }) {
  const { SkeletonPlaceholder } = useServices()
  const { colors } = useTheme()
  const isMotionReduced = useReducedMotion()
  if (isMotionReduced) return children
  return (
    <SkeletonPlaceholder
      backgroundColor={colors.surfaceVariant}
      highlightColor={colors.outlineVariant}
      speed={SHIMMER_DURATION_MS}
    >
      {children}
    </SkeletonPlaceholder>
  )
}

export function SkeletonBlock({ height }) {
  const styles = useStyles(createStyles)
  return (
    <Shimmer>
      <View style={{ ...styles.block, height }} />
    </Shimmer>
  )
}

export function SkeletonCard({ rowCount = 1, hasIcon = false }) {
  const styles = useStyles(createStyles)
  return (
    <Card>
      <Shimmer>
        <View style={styles.rows}>
          {Array.from({ length: rowCount }, (_, index) => (
            <View key={index} style={styles.row}>
              {hasIcon && <View style={styles.icon} />}
              <View style={styles.lines}>
                <View style={styles.titleLine} />
                <View style={styles.detailLine} />
              </View>
            </View>
          ))}
        </View>
      </Shimmer>
    </Card>
  )
}

function createStyles({ colors, spacing, radius }) {
  const shape = { backgroundColor: colors.surfaceVariant, borderRadius: radius.tile }
  return {
    block: { ...shape, borderRadius: radius.card },
    rows: { gap: spacing.xl },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    icon: { ...shape, width: 40, height: 40 },
    lines: { flex: 1, gap: spacing.sm, paddingVertical: 2 },
    titleLine: { ...shape, width: '62%', height: 16 },
    detailLine: { ...shape, width: '38%', height: 12 }
  }
}
