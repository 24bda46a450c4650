import { View } from 'react-native'

import { useStyles } from '../styles'
import { Touchable } from './Touchable'

/** A padded surface. With `onPress`, the whole card is a button. */
export function Card({ style, ...props }) {
  const styles = useStyles(createStyles)
  const Container = props.onPress ? Touchable : View
  return <Container style={[styles.card, style]} {...props} />
}

const createStyles = ({ colors, spacing, radius }) => ({
  card: { padding: spacing.lg, borderRadius: radius.card, backgroundColor: colors.surface }
})
