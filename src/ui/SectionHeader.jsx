import { View } from 'react-native'

import { useStyles } from '../styles'
import { Text } from './Text'

export function SectionHeader({ title, detail, style }) {
  const styles = useStyles(createStyles)
  return (
    <View style={[styles.header, style]}>
      <Text role="heading" variant="secondaryStrong" color="onSurfaceVariant" style={styles.title}>
        {title}
      </Text>
      {Boolean(detail) && (
        <Text variant="secondaryStrong" color="onSurfaceVariant" isTabular>
          {detail}
        </Text>
      )}
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  header: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
  title: { flex: 1 }
})
