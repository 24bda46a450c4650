import { useTranslation } from 'react-i18next'

import { useCorrectAlarm } from '../../../api/alarms'
import { describeError } from '../../../api/describeError'
import { ConfirmDialog } from '../../../ui'

export function CorrectionDialog({ alarm, isVisible, onClose }) {
  const { t } = useTranslation()
  const correction = useCorrectAlarm(alarm.id)

  return (
    <ConfirmDialog
      isVisible={isVisible}
      isDestructive
      title={t('alarm.correction.title')}
      message={t('alarm.correction.message')}
      error={correction.error && describeError(t, correction.error, 'alarm.correction.errors')}
      confirmLabel={t('alarm.correction.submit')}
      isBusy={correction.isPending}
      onConfirm={() => correction.mutate({}, { onSuccess: onClose })}
      onCancel={onClose}
    />
  )
}
