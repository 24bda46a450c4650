import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, StyleSheet } from 'react-native'

import { useTheme } from '../../styles'
import { getIsoDate } from '../../tools/dates'
import { Button, Sheet } from '../../ui'

// A date and time without an offset is parsed in the phone's time zone, which the pickers display.
function createPickerOptions({ value, minimumDate, maximumDate }) {
  return {
    mode: 'date',
    value: new Date(`${value}T12:00:00`),
    minimumDate: minimumDate ? new Date(`${minimumDate}T00:00:00`) : undefined,
    maximumDate: maximumDate ? new Date(`${maximumDate}T23:59:59`) : undefined
  }
}

function AndroidDatePicker({ onChange, onDismiss, ...dates }) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...createPickerOptions(dates),
      onValueChange: (event, date) => onChange(getIsoDate(date)),
      onDismiss
    })
  )

  useEffect(() => {
    openDialog()
    return () => void DateTimePickerAndroid.dismiss('date')
  }, [])

  return null
}

function IosDatePicker({ onChange, onDismiss, ...dates }) {
  const { t, i18n } = useTranslation()
  const { colors, dark } = useTheme()
  const [value, setValue] = useState(dates.value)

  return (
    <Sheet
      isVisible
      title={t('inspections.datePicker.title')}
      onClose={onDismiss}
      footer={<Button label={t('common.done')} onPress={() => onChange(value)} />}
    >
      <DateTimePicker
        {...createPickerOptions({ ...dates, value })}
        display="inline"
        locale={i18n.language}
        accentColor={colors.primary}
        themeVariant={dark ? 'dark' : 'light'}
        onValueChange={(event, date) => setValue(getIsoDate(date))}
        style={styles.calendar}
      />
    </Sheet>
  )
}

/** @type {import('react').ComponentType<import('../inspectionInterfaces').DatePickerProps>} */
export const DatePicker = Platform.select({ android: AndroidDatePicker, ios: IosDatePicker })

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' }
})
