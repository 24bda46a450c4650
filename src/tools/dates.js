const DAY_MS = 24 * 60 * 60 * 1000
const LOCALES = { en: 'en-GB', ko: 'ko-KR' }
const formatters = new Map()

/** Formats a Date, timestamp or ISO string. Formatters are cached because Hermes builds them slowly. */
export function formatInstant(instant, language, options) {
  const cacheKey = JSON.stringify([language, options])
  if (!formatters.has(cacheKey)) {
    formatters.set(cacheKey, new Intl.DateTimeFormat(LOCALES[language], options))
  }
  return formatters.get(cacheKey).format(new Date(instant))
}

/** Formats a `YYYY-MM-DD` calendar date, which belongs to no time zone. */
export function formatIsoDate(isoDate, language, options) {
  return formatInstant(`${isoDate}T00:00:00Z`, language, { ...options, timeZone: 'UTC' })
}

/** Returns the `YYYY-MM-DD` date of `instant` in `timeZone`, or in the phone's zone without one. */
export function getIsoDate(instant, timeZone) {
  const options = { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' }
  const [day, month, year] = formatInstant(instant, 'en', options).split('/')
  return `${year}-${month}-${day}`
}

export function addDays(isoDate, dayCount) {
  return new Date(Date.parse(`${isoDate}T00:00:00Z`) + dayCount * DAY_MS).toISOString().slice(0, 10)
}
