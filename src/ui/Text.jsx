import { StyleSheet } from 'react-native'
import { Text as PaperText } from 'react-native-paper'

import { TYPOGRAPHY, useTheme } from '../styles'

/** `variant` is a key of TYPOGRAPHY. `color` is a theme colour name or a colour value. */
export function Text({ variant = 'body', color = 'onSurface', isCentered, isTabular, style, ...props }) {
  const { colors } = useTheme()
  return (
    <PaperText
      lineBreakStrategyIOS="hangul-word"
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color] ?? color },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style
      ]}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] }
})
