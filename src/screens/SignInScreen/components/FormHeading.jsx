import { View } from 'react-native'

import { useStyles } from '../../../styles'
import { Text } from '../../../ui'

export function FormHeading({ title, message }) {
  const styles = useStyles(createStyles)
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="headline">
        {title}
      </Text>
      <Text color="onSurfaceVariant">{message}</Text>
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  heading: { gap: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.lg }
})
