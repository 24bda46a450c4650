import { useIsFocused } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { Modal, Portal } from 'react-native-paper'

import { useStyles } from '../styles'
import { Button } from './Button'
import { Notice } from './Notice'
import { Text } from './Text'

/** Asks before an action. Like a Sheet, it hides while its screen isn't focused. */
export function ConfirmDialog({
  isVisible,
  title,
  message,
  error,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isBusy,
  onConfirm,
  onCancel,
  children
}) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const isFocused = useIsFocused()

  return (
    <Portal>
      <Modal
        visible={isVisible && isFocused}
        onDismiss={onCancel}
        overlayAccessibilityLabel={t('common.close')}
        style={styles.container}
        contentContainerStyle={styles.dialog}
      >
        <ScrollView role="alertdialog" alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          {Boolean(message) && <Text color="onSurfaceVariant">{message}</Text>}
          {children}
          {Boolean(error) && <Notice tone="fire" icon="alert-circle" message={error} />}
          <View style={styles.actions}>
            <Button
              variant={isDestructive ? 'danger' : 'primary'}
              label={confirmLabel}
              isBusy={isBusy}
              onPress={onConfirm}
            />
            <Button
              variant="text"
              color="onSurface"
              isCompact
              label={cancelLabel ?? t('common.cancel')}
              onPress={onCancel}
            />
          </View>
        </ScrollView>
      </Modal>
    </Portal>
  )
}

const createStyles = ({ colors, spacing, radius }) => ({
  container: { alignItems: 'center', padding: spacing.xl },
  dialog: {
    width: '100%',
    maxWidth: 420,
    maxHeight: '100%',
    borderRadius: radius.sheet,
    backgroundColor: colors.surface
  },
  content: { gap: spacing.md, padding: spacing.xl, paddingBottom: spacing.md },
  actions: { gap: spacing.xs, paddingTop: spacing.sm }
})
