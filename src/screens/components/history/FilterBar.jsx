import { View } from 'react-native'

import { useStyles } from '../../../styles'
import { Icon, Text, Touchable } from '../../../ui'

export function FilterBar({ children }) {
  const styles = useStyles(createStyles)
  return <View style={styles.bar}>{children}</View>
}

export function FilterChip({ name, valueLabel, isActive, onPress }) {
  const styles = useStyles(createStyles)
  const color = isActive ? 'primary' : 'onSurface'
  return (
    <Touchable aria-label={`${name}: ${valueLabel}`} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, isActive && styles.activeChip]}>
        <Text variant="secondaryStrong" color={color} maxFontSizeMultiplier={1.5} style={styles.label}>
          {valueLabel}
        </Text>
        <Icon name="chevron-down" size={18} color={color} />
      </View>
    </Touchable>
  )
}

const createStyles = ({ colors, spacing, radius, minTargetSize }) => ({
  bar: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, paddingHorizontal: spacing.lg },
  target: { justifyContent: 'center', maxWidth: '100%', minHeight: minTargetSize },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    padding: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.surface
  },
  activeChip: { backgroundColor: colors.primaryContainer },
  label: { flexShrink: 1 }
})
