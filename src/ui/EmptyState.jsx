import { View } from 'react-native'

import { useStyles } from '../styles'
import { Button } from './Button'
import { IconTile } from './IconTile'
import { Text } from './Text'

/** An icon, one sentence and one action. `action` holds the props of a Button. */
export function EmptyState({ icon, tone = 'primary', title, message, action }) {
  const styles = useStyles(createStyles)
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={80} isRound />
      <View style={styles.texts}>
        {Boolean(title) && (
          <Text role="heading" variant="title" isCentered>
            {title}
          </Text>
        )}
        {Boolean(message) && (
          <Text color="onSurfaceVariant" isCentered>
            {message}
          </Text>
        )}
      </View>
      {action && <Button style={styles.action} {...action} />}
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xl
  },
  texts: { gap: spacing.sm, maxWidth: 320 },
  action: { minWidth: 180, paddingHorizontal: spacing.xl }
})
