import { useIsFocused } from '@react-navigation/native'
import { StatusBar, View } from 'react-native'
import { KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useStyles, useTheme } from '../../styles'
import { AppBar } from './AppBar'
import { FireBanner } from './FireBanner'
import { usePossibleFires } from './usePossibleFires'

/**
 * The frame of every signed-in screen: safe areas, status bar, fire banner, app bar and footer.
 *
 * @param {object} props The remaining props go to the AppBar.
 * @param {import('react').ReactNode} [props.bar] A full-width bar below the app bar.
 * @param {import('react').ReactNode} [props.footer] The bottom bar, which stays above the keyboard.
 * @param {string} [props.headerTone] A theme tone that colours the app bar.
 * @param {(alarm: object) => boolean} [props.isFireShown] Excludes from the banner the fires that the screen itself shows.
 */
export function ScreenLayout({ bar, footer, headerTone, isFireShown, children, ...appBarProps }) {
  const { colors, tones, dark } = useTheme()
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  const isFocused = useIsFocused()
  const bannerFires = usePossibleFires().filter((fire) => !isFireShown?.(fire))

  const hasBanner = bannerFires.length > 0
  const isFireHeader = headerTone === 'fireFill'
  const headerColor = headerTone ? tones[headerTone].background : colors.background
  const bottomInset = appBarProps.isTab || footer ? 0 : insets.bottom

  return (
    <View
      style={[
        styles.screen,
        { paddingLeft: insets.left, paddingRight: insets.right, paddingBottom: bottomInset }
      ]}
    >
      {isFocused && (
        <StatusBar barStyle={dark || hasBanner || isFireHeader ? 'light-content' : 'dark-content'} />
      )}
      <View
        style={{ paddingTop: insets.top, backgroundColor: hasBanner ? colors.fireFillVariant : headerColor }}
      >
        {hasBanner && <FireBanner fires={bannerFires} />}
      </View>
      <AppBar
        color={isFireHeader ? 'onFireFill' : 'onSurface'}
        backgroundColor={headerColor}
        {...appBarProps}
      />
      {bar}
      <View style={styles.body}>{children}</View>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={[styles.footer, { paddingBottom: insets.bottom }]}
        >
          <View style={styles.footerContent}>{footer}</View>
        </KeyboardStickyView>
      )}
    </View>
  )
}

const createStyles = ({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  footer: { borderTopWidth: 1, borderTopColor: colors.outlineVariant, backgroundColor: colors.surface },
  footerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md }
})
