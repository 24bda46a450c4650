import { useMemo } from 'react'
import { StyleSheet } from 'react-native'
import { useTheme } from 'react-native-paper'

/** Returns the style sheet that `createStyles(theme)` describes, memoised per theme. */
export function useStyles(createStyles) {
  const theme = useTheme()
  return useMemo(() => StyleSheet.create(createStyles(theme)), [createStyles, theme])
}
