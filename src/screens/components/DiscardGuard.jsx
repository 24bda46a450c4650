import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'

import { ConfirmDialog } from '../../ui'

/** While `isActive`, asks before the user leaves the screen. Other props override the dialog's. */
export function DiscardGuard({ isActive, onDiscard, ...dialogProps }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [blockedAction, setBlockedAction] = useState(null)

  usePreventRemove(isActive, ({ data }) => {
    Keyboard.dismiss()
    setBlockedAction(data.action)
  })

  function handleConfirm() {
    setBlockedAction(null)
    onDiscard?.()
    navigation.dispatch(blockedAction)
  }

  return (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      isDestructive
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={handleConfirm}
      onCancel={() => setBlockedAction(null)}
      {...dialogProps}
    />
  )
}
