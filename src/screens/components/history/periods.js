import { addDays } from '../../../tools/dates'

// A period is `{ preset }`, or `{ preset: 'custom', from, to }`.
export const ANY_PERIOD = { preset: 'any' }

/** Returns the Sunday that starts the last `weekCount` weeks, counting the current one. */
function getFirstWeekStart(today, weekCount) {
  return addDays(today, -new Date(`${today}T00:00:00Z`).getUTCDay() - 7 * (weekCount - 1))
}

const START_DATE_RESOLVERS = {
  last7Days: (today) => addDays(today, -6),
  last30Days: (today) => addDays(today, -29),
  last12Weeks: (today) => getFirstWeekStart(today, 12),
  last52Weeks: (today) => getFirstWeekStart(today, 52)
}

export const RELATIVE_PRESETS = Object.keys(START_DATE_RESOLVERS)

/** Returns the `from` and `to` parameters. A preset has no `to`, so an alarm after midnight still matches. */
export function resolvePeriod({ preset, from, to }, today) {
  return { from: START_DATE_RESOLVERS[preset]?.(today) ?? from, to }
}
