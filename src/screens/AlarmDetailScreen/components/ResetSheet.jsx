import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useReset } from '../../../api/resets'
import { useIsOnline } from '../../../api/useConnection'
import { formatLocation } from '../../../tools/alarms'
import { joinParts } from '../../../tools/text'
import { Button, CheckboxRow, Notice, Sheet } from '../../../ui'
import { ErrorNotice } from '../../components/ErrorNotice'
import { predictResetRefusal } from '../alarmActions'
import { DangerCues } from './DangerCues'
import { HoldButton } from './HoldButton'
import { ResetProgress } from './ResetProgress'
import { ResetResult } from './ResetResult'

// The alarm's status comes first, because a late success resets it after its command has failed.
function getResetState(alarm, request, command) {
  if (alarm.status === 'reset') return 'succeeded'
  return request.isPending ? 'pending' : command?.state
}

export function ResetSheet({ alarm, receiver, otherAlarms, isVisible, onClose }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isOnline = useIsOnline()
  const { request, command } = useReset(alarm)
  const [isFireExtinguished, setIsFireExtinguished] = useState(false)

  const state = getResetState(alarm, request, command)
  const isRunning = state === 'pending' || state === 'sent'
  const isFinished = state === 'succeeded' || state === 'failed'
  const predictedRefusal = predictResetRefusal({ alarm, receiver, otherAlarms, isOnline })
  const refusal = request.error ?? predictedRefusal
  const hasRealFire =
    request.error?.code === 'fire_not_extinguished' ||
    [alarm, ...otherAlarms].some(({ outcome }) => outcome === 'real_fire')
  const canHold = isVisible && !predictedRefusal && (!hasRealFire || isFireExtinguished)

  function handleHidden() {
    setIsFireExtinguished(false)
    if (!isRunning) request.reset()
  }

  function openUncheckedAlarm() {
    onClose()
    navigation.push('AlarmDetail', { alarmId: refusal.values.alarmId })
  }

  function renderAction() {
    if (state === 'succeeded') return <Button label={t('common.done')} onPress={onClose} />
    if (state === 'failed') return <Button label={t('common.retry')} onPress={() => request.reset()} />
    if (isRunning) return <Button variant="tonal" label={t('reset.waiting')} isBusy />
    if (!canHold) return <Button icon="lock-outline" label={t('reset.hold.label')} disabled />
    return <HoldButton onComplete={() => request.mutate({ fireExtinguished: isFireExtinguished })} />
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      onModalHide={handleHidden}
      title={t(`reset.titles.${isRunning ? 'running' : (state ?? 'idle')}`)}
      subtitle={joinParts(alarm.site.name, t(`common.outcome.${alarm.outcome ?? 'none'}`))}
      footer={
        <>
          <ResetProgress state={state} />
          {renderAction()}
          {!state && (
            <Button
              variant="text"
              color="onSurfaceVariant"
              isCompact
              label={t('common.cancel')}
              onPress={onClose}
            />
          )}
        </>
      }
    >
      {!state && (
        <ErrorNotice
          error={refusal}
          keyPrefix="reset.refusals"
          onPress={refusal?.values?.alarmId && openUncheckedAlarm}
        />
      )}
      {isFinished ? (
        <ResetResult
          hasSucceeded={state === 'succeeded'}
          failureReason={command?.failureReason}
          receiver={receiver}
        />
      ) : (
        <>
          <DangerCues alarm={alarm} otherAlarms={otherAlarms} />
          <Notice message={t('reset.warning', { location: formatLocation(t, alarm.zone) })} />
        </>
      )}
      {!state && hasRealFire && (
        <CheckboxRow
          title={t('reset.fireIsOut')}
          subtitle={t('reset.fireIsOutHint')}
          value={isFireExtinguished}
          onValueChange={setIsFireExtinguished}
        />
      )}
    </Sheet>
  )
}
