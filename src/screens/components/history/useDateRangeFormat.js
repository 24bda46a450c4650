import { useTranslation } from 'react-i18next'

import { formatIsoDate } from '../../../tools/dates'
import { useDateFormat } from '../../../tools/useDateFormat'

const FULL_DATE_OPTIONS = { year: 'numeric', month: 'short', day: 'numeric' }

/** Returns a formatter of inclusive `YYYY-MM-DD` ranges. A range across years names both. */
export function useDateRangeFormat() {
  const { t, i18n } = useTranslation()
  const { formatShortDate } = useDateFormat()
  const formatFullDate = (date) => formatIsoDate(date, i18n.language, FULL_DATE_OPTIONS)

  return function formatDateRange(from, to) {
    if (from === to) return formatShortDate(from)
    const formatDate = from.slice(0, 4) === to.slice(0, 4) ? formatShortDate : formatFullDate
    return t('history.period.dates', { from: formatDate(from), to: formatDate(to) })
  }
}
