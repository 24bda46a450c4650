import { joinParts } from './text'

export const isOpenAlarm = (alarm) => alarm.status === 'active' || alarm.status === 'confirmed'
export const isOpenFire = (alarm) => alarm.type === 'fire' && isOpenAlarm(alarm)
export const isNonFire = (alarm) => alarm.outcome === 'nonfire_fault' || alarm.outcome === 'nonfire_other'

/** An open fire alarm that nobody has ruled out, or an open fault that turned out to be a fire. */
export const isPossibleFire = (alarm) =>
  isOpenAlarm(alarm) && (alarm.outcome ? alarm.outcome === 'real_fire' : alarm.type === 'fire')

function getUrgencyRank(alarm) {
  if (alarm.type !== 'fire') return 3
  if (alarm.status === 'active') return 0
  return isNonFire(alarm) ? 2 : 1
}

export function sortAlarmsByUrgency(alarms) {
  return [...alarms].sort(
    (left, right) =>
      getUrgencyRank(left) - getUrgencyRank(right) ||
      Date.parse(right.occurredAt) - Date.parse(left.occurredAt)
  )
}

/** "B1 · Electrical room". A zone that the provider hasn't named is called by its number. */
export function formatLocation(t, zone) {
  return joinParts(zone.floor, zone.name || t('common.zoneNumber', { number: zone.number }))
}
