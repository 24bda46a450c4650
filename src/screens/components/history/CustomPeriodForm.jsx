import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useServices } from '../../../services/context'
import { useDateFormat } from '../../../tools/useDateFormat'
import { Button, ListGroup, ListRow } from '../../../ui'

const FIELD_ICONS = { from: 'calendar-start', to: 'calendar-end' }

export function CustomPeriodForm({ initialDates, today, onApply }) {
  const { t } = useTranslation()
  const { DatePicker } = useServices()
  const { formatLongDate } = useDateFormat()
  const [dates, setDates] = useState({ from: initialDates.from ?? today, to: initialDates.to ?? today })
  const [editedField, setEditedField] = useState(null)

  function handleDateChange(date) {
    const newDates = { ...dates, [editedField]: date }
    // The other date follows, so the range is never reversed.
    setDates(newDates.from > newDates.to ? { from: date, to: date } : newDates)
    setEditedField(null)
  }

  return (
    <>
      <ListGroup>
        {Object.entries(FIELD_ICONS).map(([field, icon]) => (
          <ListRow
            key={field}
            icon={icon}
            tone="primary"
            aria-label={`${t(`history.period.${field}`)}: ${formatLongDate(dates[field])}`}
            title={formatLongDate(dates[field])}
            subtitle={t(`history.period.${field}`)}
            onPress={() => setEditedField(field)}
          />
        ))}
      </ListGroup>
      <Button label={t('history.period.apply')} onPress={() => onApply({ preset: 'custom', ...dates })} />
      {editedField && (
        <DatePicker
          value={dates[editedField]}
          maximumDate={today}
          onChange={handleDateChange}
          onDismiss={() => setEditedField(null)}
        />
      )}
    </>
  )
}
