import { zodResolver } from '@hookform/resolvers/zod'
import { useController, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import * as z from 'zod/mini'

import { useConfirmAlarm } from '../../../api/alarms'
import { useIsOnline } from '../../../api/useConnection'
import { formatLocation } from '../../../tools/alarms'
import { createTextSchema } from '../../../tools/textSchema'
import { Button, Notice, RadioRow, Sheet } from '../../../ui'
import { OUTCOME_APPEARANCE } from '../../components/appearance'
import { DiscardGuard } from '../../components/DiscardGuard'
import { ErrorNotice } from '../../components/ErrorNotice'
import { FormField } from '../../components/FormField'
import { LateConfirmation } from './LateConfirmation'

const NOTE_CHARACTER_LIMIT = 500
const CONFIRMATION_SCHEMA = z.object({
  outcome: z.enum(Object.keys(OUTCOME_APPEARANCE), 'alarm.confirm.outcomeRequired'),
  note: createTextSchema({ characterLimit: NOTE_CHARACTER_LIMIT })
})

export function ConfirmSheet({ alarm, isVisible, onClose }) {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  const confirmation = useConfirmAlarm(alarm.id)
  const form = useForm({
    resolver: zodResolver(CONFIRMATION_SCHEMA),
    defaultValues: { outcome: null, note: '' }
  })
  const { field: outcomeField, fieldState: outcomeState } = useController({
    control: form.control,
    name: 'outcome'
  })

  const handleSubmit = form.handleSubmit((values) => confirmation.mutate(values, { onSuccess: onClose }))

  function renderFooter() {
    if (confirmation.error?.code === 'already_confirmed') {
      return (
        <LateConfirmation
          alarm={alarm}
          confirmedByName={confirmation.error.values.confirmedByName}
          answer={confirmation.variables}
          onClose={onClose}
        />
      )
    }
    return (
      <>
        {outcomeState.error && (
          <Notice tone="fire" icon="alert-circle" message={t(outcomeState.error.message)} />
        )}
        {isOnline ? (
          <ErrorNotice error={confirmation.error} />
        ) : (
          <Notice tone="neutral" icon="cloud-off-outline" message={t('alarm.offlineHint')} />
        )}
        <Button
          label={t('alarm.confirm.submit')}
          disabled={!isOnline}
          isBusy={confirmation.isPending}
          onPress={handleSubmit}
        />
      </>
    )
  }

  return (
    <>
      <Sheet
        isVisible={isVisible}
        onClose={onClose}
        title={t('alarm.confirm.title')}
        subtitle={t('alarm.confirm.subtitle', { location: formatLocation(t, alarm.zone) })}
        footer={renderFooter()}
      >
        {Object.entries(OUTCOME_APPEARANCE).map(([outcome, appearance]) => (
          <RadioRow
            key={outcome}
            {...appearance}
            isOutlined
            title={t(`common.outcome.${outcome}`)}
            subtitle={t(`alarm.confirm.examples.${outcome}`)}
            isSelected={outcomeField.value === outcome}
            onPress={() => outcomeField.onChange(outcome)}
          />
        ))}
        <FormField
          control={form.control}
          name="note"
          label={t('alarm.confirm.note')}
          placeholder={t('alarm.confirm.note')}
          isLabelHidden
          characterLimit={NOTE_CHARACTER_LIMIT}
          multiline
        />
      </Sheet>
      <DiscardGuard isActive={Boolean(form.formState.dirtyFields.note) && !alarm.outcome} />
    </>
  )
}
