import { View } from 'react-native'

import { useStyles } from '../../../styles'
import { Text } from '../../../ui'

export function SiteHeading({ site, color, badge }) {
  const styles = useStyles(createStyles)
  return (
    <View style={styles.heading}>
      <View style={styles.nameRow}>
        <Text variant="subtitle" color={color} style={styles.name}>
          {site.name}
        </Text>
        {badge}
      </View>
      <Text variant="secondary" color={color ?? 'onSurfaceVariant'} numberOfLines={1}>
        {site.addressText}
      </Text>
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  heading: { gap: 2 },
  nameRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  name: { flex: 1, paddingTop: 2 }
})
