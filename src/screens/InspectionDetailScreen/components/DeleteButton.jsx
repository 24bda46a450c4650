import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { describeError } from '../../../api/describeError'
import { useIsOnline } from '../../../api/useConnection'
import { ConfirmDialog, IconButton } from '../../../ui'

export function DeleteButton({ isSent, deletion, onConfirm }) {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  const [isDialogVisible, setIsDialogVisible] = useState(false)
  const keyPrefix = `inspections.detail.${isSent ? 'delete' : 'discard'}`

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label={t(`${keyPrefix}.label`)}
        disabled={isSent && !isOnline}
        onPress={() => setIsDialogVisible(true)}
      />
      <ConfirmDialog
        isVisible={isDialogVisible}
        isDestructive
        title={t(`${keyPrefix}.title`)}
        message={t(`${keyPrefix}.message`)}
        error={deletion.error && describeError(t, deletion.error, 'inspections.errors')}
        confirmLabel={t(isSent ? 'common.delete' : 'common.discard.confirm')}
        isBusy={deletion.isPending}
        onConfirm={onConfirm}
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  )
}
