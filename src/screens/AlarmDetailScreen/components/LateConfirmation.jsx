import { useTranslation } from 'react-i18next'

import { useCorrectAlarm } from '../../../api/alarms'
import { Button, Notice } from '../../../ui'
import { ErrorNotice } from '../../components/ErrorNotice'
import { getAlarmActions } from '../alarmActions'

/** Tells a late confirmer who was first. A "Real fire" `answer` can still overrule their non-fire. */
export function LateConfirmation({ alarm, confirmedByName, answer, onClose }) {
  const { t } = useTranslation()
  const correction = useCorrectAlarm(alarm.id)
  const isContradicted = answer.outcome === 'real_fire' && getAlarmActions(alarm).hasCorrection

  return (
    <>
      <Notice
        icon="account-check"
        title={t('alarm.confirm.alreadyConfirmed', { name: confirmedByName })}
        message={alarm.outcome && t(`common.outcome.${alarm.outcome}`)}
      />
      <ErrorNotice error={correction.error} keyPrefix="alarm.correction.errors" />
      {isContradicted ? (
        <Button
          variant="fireFill"
          icon="fire"
          label={t('alarm.correction.open')}
          isBusy={correction.isPending}
          onPress={() => correction.mutate({ note: answer.note }, { onSuccess: onClose })}
        />
      ) : (
        <Button variant="tonal" label={t('common.done')} onPress={onClose} />
      )}
    </>
  )
}
