import { View } from 'react-native'

import { useStyles, useTheme } from '../styles'
import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

/** An inline message. With `onPress`, it is a button that leads to the remedy. */
export function Notice({ tone = 'fault', icon = 'alert', title, message, style, ...props }) {
  const { foreground, background } = useTheme().tones[tone]
  const styles = useStyles(createStyles)
  const Container = props.onPress ? Touchable : View

  return (
    <Container
      accessible
      role={props.onPress ? 'button' : 'alert'}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: background }, style]}
      {...props}
    >
      <Icon name={icon} size={22} color={foreground} />
      <View style={styles.texts}>
        {Boolean(title) && (
          <Text variant="bodyStrong" color={foreground}>
            {title}
          </Text>
        )}
        {Boolean(message) && (
          <Text variant="secondary" color={foreground}>
            {message}
          </Text>
        )}
      </View>
      {props.onPress && <Icon name="chevron-right" color={foreground} style={styles.chevron} />}
    </Container>
  )
}

const createStyles = ({ spacing, radius, minTargetSize }) => ({
  notice: {
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: minTargetSize,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.control
  },
  texts: { flex: 1, justifyContent: 'center' },
  chevron: { alignSelf: 'center' }
})
