import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import { addDays, formatInstant, formatIsoDate, getIsoDate } from './dates'

const TIME_OPTIONS = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
const AGE_UNITS = [
  { key: 'days', durationSec: 86400 },
  { key: 'hours', durationSec: 3600 },
  { key: 'minutes', durationSec: 60 },
  { key: 'seconds', durationSec: 1 }
]

export function createDateFormat({ t, language, timeZone }) {
  const getToday = () => getIsoDate(Date.now(), timeZone)
  const getYearOption = (isoDate) => (isoDate.slice(0, 4) === getToday().slice(0, 4) ? undefined : 'numeric')

  /** 03:12 */
  const formatTime = (instant) => formatInstant(instant, language, { ...TIME_OPTIONS, timeZone })

  /** 03:12:40 */
  const formatExactTime = (instant) =>
    formatInstant(instant, language, { ...TIME_OPTIONS, second: '2-digit', timeZone })

  /** 28 Dec, with the year when it isn't the current one */
  const formatShortDate = (isoDate) =>
    formatIsoDate(isoDate, language, { year: getYearOption(isoDate), month: 'short', day: 'numeric' })

  /** Thursday 7 January, with the year when it isn't the current one */
  const formatLongDate = (isoDate) =>
    formatIsoDate(isoDate, language, {
      year: getYearOption(isoDate),
      month: 'long',
      day: 'numeric',
      weekday: 'long'
    })

  /** Today, Yesterday or the long date */
  function formatDay(isoDate) {
    if (isoDate === getToday()) return t('common.time.today')
    return isoDate === addDays(getToday(), -1) ? t('common.time.yesterday') : formatLongDate(isoDate)
  }

  function prependDate(instant, time) {
    const isoDate = getIsoDate(instant, timeZone)
    return isoDate === getToday() ? time : t('common.time.dateTime', { date: formatShortDate(isoDate), time })
  }

  /** 48 s ago */
  function formatAge(instant, now = Date.now()) {
    const ageSec = (now - new Date(instant).getTime()) / 1000
    const unit = AGE_UNITS.find(({ durationSec }) => ageSec >= durationSec)
    if (!unit) return t('common.time.justNow')
    return t(`common.time.ago.${unit.key}`, { count: Math.floor(ageSec / unit.durationSec) })
  }

  return {
    formatTime,
    formatExactTime,
    formatShortDate,
    formatLongDate,
    formatDay,
    formatAge,
    formatDateTime: (instant) => prependDate(instant, formatTime(instant)),
    formatExactDateTime: (instant) => prependDate(instant, formatExactTime(instant))
  }
}

/** Date and time formatters in the app's language, for a site's `timeZone` or else the phone's. */
export function useDateFormat(timeZone) {
  const { t, i18n } = useTranslation()
  return useMemo(
    () => createDateFormat({ t, language: i18n.language, timeZone }),
    [t, i18n.language, timeZone]
  )
}
