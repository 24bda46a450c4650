import { useState } from 'react'
import { TextInput, View } from 'react-native'

import { TYPOGRAPHY, useStyles, useTheme } from '../styles'
import { countCharacters } from '../tools/text'
import { Text } from './Text'

/**
 * `characterLimit` shows a counter and never truncates: `maxLength` breaks the Korean syllable that
 * is being composed. The form validates the limit on submit.
 */
export function TextField({
  label,
  isLabelHidden,
  error,
  hint,
  characterLimit,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...props
}) {
  const { colors, dark } = useTheme()
  const styles = useStyles(createStyles)
  const [isFocused, setIsFocused] = useState(false)
  const characterCount = countCharacters(props.value ?? '')

  function handleFocus(event) {
    setIsFocused(true)
    onFocus?.(event)
  }

  function handleBlur(event) {
    setIsFocused(false)
    onBlur?.(event)
  }

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <Text aria-hidden variant="secondaryStrong" color="onSurfaceVariant">
          {label}
        </Text>
      )}
      <View style={[styles.frame, isFocused && styles.focused, error && styles.invalid]}>
        <TextInput
          aria-label={label}
          keyboardAppearance={dark ? 'dark' : 'light'}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[styles.input, props.multiline && styles.multiline, inputStyle]}
          {...props}
        />
        {characterLimit && (
          <Text
            variant="caption"
            color={characterCount > characterLimit ? 'fire' : 'onSurfaceVariant'}
            isTabular
            style={styles.counter}
          >
            {`${characterCount} / ${characterLimit}`}
          </Text>
        )}
      </View>
      {Boolean(error) && (
        <Text role="alert" aria-live="polite" variant="secondary" color="fire">
          {error}
        </Text>
      )}
      {!error && Boolean(hint) && (
        <Text variant="secondary" color="onSurfaceVariant">
          {hint}
        </Text>
      )}
    </View>
  )
}

const createStyles = ({ colors, spacing, radius }) => ({
  field: { gap: spacing.sm },
  frame: {
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: radius.control,
    backgroundColor: colors.surface
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.fire },
  input: {
    minHeight: 54,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.onSurface,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize
  },
  multiline: { minHeight: 64, textAlignVertical: 'top' },
  counter: { alignSelf: 'flex-end', paddingHorizontal: spacing.lg, paddingBottom: spacing.sm }
})
