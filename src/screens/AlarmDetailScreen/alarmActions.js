import { isResetUnfinished } from '../../api/resets'
import { isNonFire, isOpenAlarm } from '../../tools/alarms'

/** Which buttons the footer shows. */
export function getAlarmActions(alarm, membership) {
  return {
    hasConfirm: !alarm.outcome && (alarm.status === 'active' || alarm.status === 'cleared'),
    hasCall: isOpenAlarm(alarm) && alarm.outcome === 'real_fire',
    hasCorrection: isOpenAlarm(alarm) && isNonFire(alarm),
    hasReset: isOpenAlarm(alarm) && Boolean(membership?.canReset)
  }
}

/**
 * The refusal that a reset would meet, as `{ code, values }`, or null. The server decides; this
 * lets a disabled control say why before the user has held it.
 */
export function predictResetRefusal({ alarm, receiver, otherAlarms, isOnline }) {
  if (!isOnline) return { code: 'phone_offline' }
  if (receiver?.remoteResetEnabled === false) return { code: 'remote_reset_disabled' }
  if (!isOpenAlarm(alarm)) return { code: 'alarm_closed' }
  if (alarm.status !== 'confirmed') return { code: 'alarm_not_confirmed' }
  if (isResetUnfinished(alarm.latestReset)) return { code: 'reset_pending' }
  if (receiver?.state === 'offline') return { code: 'receiver_offline' }

  const uncheckedFire = otherAlarms.find(({ type, status }) => type === 'fire' && status === 'active')
  return uncheckedFire ? { code: 'unconfirmed_fire_alarm', values: { alarmId: uncheckedFire.id } } : null
}
