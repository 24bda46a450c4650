import { addDays, formatIsoDate } from './dates'

/** Returns the `YYYY-MM` month of a `YYYY-MM-DD` date. */
export function getMonth(isoDate) {
  return isoDate.slice(0, 7)
}

export function addMonths(month, monthCount) {
  const date = new Date(`${month}-01T00:00:00Z`)
  date.setUTCMonth(date.getUTCMonth() + monthCount)
  return getMonth(date.toISOString())
}

export function countMonthDays(month) {
  return Number(addDays(`${addMonths(month, 1)}-01`, -1).slice(-2))
}

export function formatMonth(month, language, options = { year: 'numeric', month: 'long' }) {
  return formatIsoDate(`${month}-01`, language, options)
}
