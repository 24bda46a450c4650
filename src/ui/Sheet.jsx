import { useIsFocused } from '@react-navigation/native'
import { useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, ScrollView, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import Modal from 'react-native-modal'
import { useReducedMotion } from 'react-native-reanimated'
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context'

import { useStyles } from '../styles'
import { IconButton } from './IconButton'
import { Text } from './Text'

/**
 * A bottom sheet with scrolling `children` and a fixed `footer`. It hides while its screen isn't
 * focused, so it never covers an alarm that a notification has opened.
 */
export function Sheet({ isVisible, onClose, title, subtitle, footer, children, ...props }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  const frame = useSafeAreaFrame()
  const isFocused = useIsFocused()
  const isMotionReduced = useReducedMotion()
  const scrollViewRef = useRef(null)

  // The keyboard shortens the sheet, whose text field is its last child.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => scrollViewRef.current?.scrollToEnd())
    return () => subscription.remove()
  }, [])

  return (
    <Modal
      isVisible={isVisible && isFocused}
      animationIn={isMotionReduced ? 'fadeIn' : 'slideInUp'}
      animationOut={isMotionReduced ? 'fadeOut' : 'slideOutDown'}
      backdropOpacity={0.6}
      deviceHeight={frame.height}
      statusBarTranslucent
      navigationBarTranslucent
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      style={styles.modal}
      {...props}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.container, { paddingTop: insets.top }]}>
        <View onAccessibilityEscape={onClose} style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <View style={styles.header}>
            <View style={styles.titles}>
              <Text role="heading" variant="title">
                {title}
              </Text>
              {Boolean(subtitle) && (
                <Text variant="secondary" color="onSurfaceVariant">
                  {subtitle}
                </Text>
              )}
            </View>
            <IconButton icon="close" color="onSurfaceVariant" label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView
            ref={scrollViewRef}
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  )
}

const SHEET_PADDING = 20

const createStyles = ({ colors, spacing, radius }) => ({
  modal: { margin: 0 },
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 640,
    // The margin keeps the fire banner of the screen behind the sheet in view.
    marginTop: 60,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface
  },
  header: {
    flexDirection: 'row',
    paddingLeft: SHEET_PADDING,
    paddingRight: spacing.sm,
    paddingVertical: spacing.md
  },
  titles: { flex: 1, gap: 2, paddingTop: spacing.md },
  content: { gap: spacing.md, paddingHorizontal: SHEET_PADDING, paddingBottom: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: SHEET_PADDING,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg
  }
})
