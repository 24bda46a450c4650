import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'

import { useStyles } from '../../styles'

// Space kept between the caret and the keyboard, for a field's error and the button below it.
const KEYBOARD_OFFSET = 128

/** A screen's scrolling content, with the screen margin and the gap between cards. */
export function ScreenScrollView({ contentContainerStyle, ...props }) {
  const styles = useStyles(createStyles)
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...props}
    />
  )
}

const createStyles = ({ spacing }) => ({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm }
})
