import { isNonFire, isPossibleFire } from '../tools/alarms'
import { joinParts } from '../tools/text'

// The server's outbox rows expire after the same time.
const MAX_FAULT_AGE_MS = 60 * 60 * 1000

/** Whether the alert for `alarm` must stop. A fire that clears by itself still has to be checked. */
export function isAlertResolved(alarm) {
  return isNonFire(alarm) || alarm.status === 'reset'
}

/** Whether an open `alarm` that this phone has missed still deserves an alert at the timestamp `now`. */
export function isAlertDue(alarm, now) {
  if (isPossibleFire(alarm)) return true
  return alarm.status === 'active' && now - Date.parse(alarm.occurredAt) < MAX_FAULT_AGE_MS
}

/** @returns {import('../services/notificationInterfaces').PushMessage} */
export function createAlarmMessage(t, site, alarm) {
  const { zone } = alarm
  // A fault can be confirmed as a real fire too.
  const isRealFire = alarm.outcome === 'real_fire'
  return {
    notificationId: alarm.notificationId,
    type: isRealFire ? 'fire' : alarm.type,
    title: t(`notifications.titles.${isRealFire ? 'realFire' : alarm.type}`, {
      siteName: site.name
    }),
    body: joinParts(zone.floor, zone.name, t('common.zoneNumber', { number: zone.number })),
    data: {
      siteId: site.id,
      siteName: site.name,
      addressText: site.addressText,
      alarmId: alarm.id,
      zoneNumber: zone.number,
      zoneName: zone.name,
      floor: zone.floor,
      x: zone.x,
      y: zone.y,
      occurredAt: alarm.occurredAt
    }
  }
}
