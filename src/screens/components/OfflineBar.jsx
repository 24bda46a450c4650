import { View } from 'react-native'

import { useStyles } from '../../styles'
import { Icon, Text } from '../../ui'

export function OfflineBar({ message, icon = 'cloud-off-outline' }) {
  const styles = useStyles(createStyles)
  return (
    <View accessible role="alert" aria-live="polite" style={styles.bar}>
      <Icon name={icon} size={18} color="inverseOnSurface" />
      <Text variant="secondary" color="inverseOnSurface" style={styles.message}>
        {message}
      </Text>
    </View>
  )
}

const createStyles = ({ colors, spacing }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 20,
    paddingVertical: spacing.sm,
    backgroundColor: colors.inverseSurface
  },
  message: { flex: 1 }
})
