import { StatusBar } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'

import { useStyles, useTheme } from '../../styles'
import { ScreenScrollView } from './ScreenScrollView'

/** The scrolling frame of a screen that is shown without a session. */
export function StandaloneLayout({ children }) {
  const { dark } = useTheme()
  const styles = useStyles(createStyles)
  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      <ScreenScrollView contentContainerStyle={styles.content}>{children}</ScreenScrollView>
    </SafeAreaView>
  )
}

const createStyles = ({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { gap: spacing.lg, padding: spacing.xl, paddingTop: 48 }
})
