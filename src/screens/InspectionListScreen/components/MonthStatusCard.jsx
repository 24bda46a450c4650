import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../styles'
import { addMonths, countMonthDays, formatMonth, getMonth } from '../../../tools/months'
import { useDateFormat } from '../../../tools/useDateFormat'
import { IconTile, ListGroup, ListRow, Text } from '../../../ui'

const MONTH_OFFSETS = [-5, -4, -3, -2, -1, 0]
const STATUS_APPEARANCE = {
  recorded: { tone: 'normal', icon: 'clipboard-check', monthIcon: 'check-bold' },
  unsent: { tone: 'primary', icon: 'clipboard-clock', monthIcon: 'clock-outline' },
  missing: { tone: 'neutral', icon: 'clipboard-alert', monthIcon: 'minus' }
}

/** Says whether the current month, and each recent one, has a record. `records` are latest first. */
export function MonthStatusCard({ records, today, hasMore }) {
  const { t, i18n } = useTranslation()
  const styles = useStyles(createStyles)
  const { formatShortDate } = useDateFormat()

  function getStatus(month) {
    const monthRecords = records.filter(({ date }) => getMonth(date) === month)
    if (monthRecords.length === 0) return 'missing'
    return monthRecords.some(({ syncState }) => syncState === 'sent') ? 'recorded' : 'unsent'
  }

  const currentMonth = getMonth(today)
  const currentStatus = getStatus(currentMonth)
  // A month before the loaded pages may have records, so it is left out.
  const knownMonths = MONTH_OFFSETS.map((offset) => addMonths(currentMonth, offset)).filter(
    (month) => !hasMore || records.some(({ date }) => getMonth(date) <= month)
  )

  function renderMonth(month) {
    const status = getStatus(month)
    const { monthIcon, tone } = STATUS_APPEARANCE[status]
    const isCurrent = month === currentMonth
    return (
      <View
        key={month}
        accessible
        role="img"
        aria-label={t(`inspections.month.${status}-a11y`, { month: formatMonth(month, i18n.language) })}
        style={styles.month}
      >
        <IconTile icon={monthIcon} tone={tone} size={32} isRound />
        <Text
          variant={isCurrent ? 'captionStrong' : 'caption'}
          color={isCurrent ? 'onSurface' : 'onSurfaceVariant'}
        >
          {formatMonth(month, i18n.language, { month: 'short' })}
        </Text>
      </View>
    )
  }

  return (
    <ListGroup>
      <ListRow
        leading={<IconTile {...STATUS_APPEARANCE[currentStatus]} size={48} isRound />}
        title={t(`inspections.month.${currentStatus}.title`, {
          month: formatMonth(currentMonth, i18n.language, { month: 'long' })
        })}
        subtitle={t(`inspections.month.${currentStatus}.message`, {
          date: formatShortDate(records[0]?.date ?? today),
          count: countMonthDays(currentMonth) - Number(today.slice(-2)) + 1
        })}
        style={styles.summary}
      />
      {records.length > 0 && knownMonths.length > 1 && (
        <View style={styles.months}>{knownMonths.map(renderMonth)}</View>
      )}
    </ListGroup>
  )
}

const createStyles = ({ spacing }) => ({
  summary: { paddingVertical: spacing.lg },
  months: { flexDirection: 'row', padding: spacing.md },
  month: { flex: 1, alignItems: 'center', gap: spacing.xs }
})
