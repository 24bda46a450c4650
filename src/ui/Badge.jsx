import { View } from 'react-native'

import { useStyles, useTheme } from '../styles'
import { Icon } from './Icon'
import { Text } from './Text'

export function Badge({ label, icon, tone = 'neutral', style }) {
  const { foreground, background } = useTheme().tones[tone]
  const styles = useStyles(createStyles)
  return (
    <View style={[styles.badge, { backgroundColor: background }, style]}>
      {icon && <Icon name={icon} size={16} color={foreground} />}
      <Text variant="secondaryStrong" color={foreground} maxFontSizeMultiplier={1.5} style={styles.label}>
        {label}
      </Text>
    </View>
  )
}

const createStyles = ({ spacing, radius }) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill
  },
  label: { fontSize: 13 }
})
