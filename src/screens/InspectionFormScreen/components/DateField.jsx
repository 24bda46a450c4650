import { useState } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { useServices } from '../../../services/context'
import { getIsoDate } from '../../../tools/dates'
import { useDateFormat } from '../../../tools/useDateFormat'
import { ListGroup, ListRow, Notice } from '../../../ui'
import { useScrollOnError } from '../useScrollOnError'

export function DateField({ control, timeZone, scrollToView }) {
  const { t } = useTranslation()
  const { DatePicker } = useServices()
  const { formatLongDate } = useDateFormat(timeZone)
  const { field, fieldState } = useController({ control, name: 'date' })
  const viewRef = useScrollOnError(field, scrollToView)
  const [isPickerVisible, setIsPickerVisible] = useState(false)

  function handleChange(date) {
    setIsPickerVisible(false)
    field.onChange(date)
  }

  return (
    <>
      <ListGroup ref={viewRef} collapsable={false}>
        <ListRow
          icon="calendar"
          tone="primary"
          title={formatLongDate(field.value)}
          subtitle={t('inspections.form.date')}
          onPress={() => setIsPickerVisible(true)}
        />
      </ListGroup>
      {fieldState.error && <Notice tone="fire" icon="alert-circle" message={t(fieldState.error.message)} />}
      {isPickerVisible && (
        <DatePicker
          value={field.value}
          maximumDate={getIsoDate(Date.now(), timeZone)}
          onChange={handleChange}
          onDismiss={() => setIsPickerVisible(false)}
        />
      )}
    </>
  )
}
