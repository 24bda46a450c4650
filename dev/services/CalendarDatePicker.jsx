import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { addDays, formatIsoDate } from '../../src/tools/dates'
import { addMonths, countMonthDays, formatMonth, getMonth } from '../../src/tools/months'
import { Button, IconButton, Sheet, Text } from '../../src/ui'

const WEEK_LENGTH = 7

/**
 * Stands in for the system's date picker. Each day is a button labelled `YYYY-MM-DD`.
 *
 * @param {import('../../src/services/inspectionInterfaces').DatePickerProps} props
 */
export function CalendarDatePicker({ value, minimumDate, maximumDate, onChange, onDismiss }) {
  const { t, i18n } = useTranslation()
  const [month, setMonth] = useState(getMonth(value))
  const firstWeekday = new Date(`${month}-01`).getUTCDay()
  const dates = Array.from({ length: firstWeekday + countMonthDays(month) }, (_, index) =>
    addDays(`${month}-01`, index - firstWeekday)
  )

  function renderMonthButton(icon, targetMonth) {
    const label = formatMonth(targetMonth, i18n.language)
    return <IconButton icon={icon} label={label} onPress={() => setMonth(targetMonth)} />
  }

  function renderDay(date) {
    const day = String(Number(date.slice(-2)))
    if (getMonth(date) !== month) return null
    if (date < minimumDate || date > maximumDate) return <Text color="outline">{day}</Text>
    return (
      <Button
        label={day}
        aria-label={date}
        variant={date === value ? 'primary' : 'surface'}
        isCompact
        onPress={() => onChange(date)}
      />
    )
  }

  return (
    <Sheet isVisible title={t('inspections.datePicker.title')} onClose={onDismiss}>
      <View style={styles.header}>
        {renderMonthButton('chevron-left', addMonths(month, -1))}
        <Text variant="bodyStrong">{formatMonth(month, i18n.language)}</Text>
        {renderMonthButton('chevron-right', addMonths(month, 1))}
      </View>
      <View style={styles.grid}>
        {dates.slice(0, WEEK_LENGTH).map((date) => (
          <Text key={date} variant="caption" color="onSurfaceVariant" isCentered style={styles.column}>
            {formatIsoDate(date, i18n.language, { weekday: 'short' })}
          </Text>
        ))}
        {dates.map((date) => (
          <View key={date} style={[styles.column, styles.day]}>
            {renderDay(date)}
          </View>
        ))}
      </View>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -10 },
  column: { width: '14.28%' },
  day: { minHeight: 48, alignItems: 'center', justifyContent: 'center' }
})
