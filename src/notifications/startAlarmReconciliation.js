import { queryKeys } from '../api/queryKeys'
import { subscribeToFetchedSites } from '../api/sites'
import { i18n } from '../i18n'
import { startSyncTask } from '../runtime/startSyncTask'
import { selectIsSeen } from '../store/notifications'
import { createAlarmMessage, isAlertDue, isAlertResolved } from './alarmAlerts'
import { cancelMatchingNotifications, silenceAlarm } from './cancelNotifications'

/**
 * Keeps the displayed alerts equal to the server's alarms even when socket events were missed: each
 * fetch of the site list alerts for what is due and silences what is resolved.
 */
export function startAlarmReconciliation(runtime, presentMessage) {
  const { api, socket, store, queryClient } = runtime
  const { notifier } = runtime.services
  let listedAlarmIds = null

  function silenceIfResolved(alarm) {
    if (isAlertResolved(alarm)) silenceAlarm(runtime, alarm)
  }

  /** Silences the alert if it is resolved, and otherwise returns its alarm. */
  async function checkAlarm(alarmId, signal) {
    try {
      const { data: alarm } = await api.GET('/alarms/{alarm_id}', {
        params: { path: { alarm_id: alarmId } },
        signal
      })
      silenceIfResolved(alarm)
      return isAlertResolved(alarm) ? null : alarm
    } catch (error) {
      if (error.status !== 404) throw error
      // The user is no longer a member of the alarm's site.
      await cancelMatchingNotifications(notifier, ({ data }) => data.alarmId === alarmId)
      return null
    }
  }

  // The site list has only open alarms, so a sounding fire that it omits is fetched by id.
  const { requestSync: checkUnlistedFires, stopSync } = startSyncTask(async (signal) => {
    if (!listedAlarmIds) return
    const clearedFires = []
    for (const { type, data } of await notifier.listDisplayedMessages()) {
      if (type !== 'fire' || listedAlarmIds.has(data.alarmId)) continue
      const alarm = await checkAlarm(data.alarmId, signal)
      if (alarm?.status === 'cleared') clearedFires.push({ ...alarm, siteName: data.siteName })
    }
    // Their sites read Normal, so only the fire banner can explain the sound.
    queryClient.setQueryData(queryKeys.clearedFires, clearedFires)
  })

  function handleSites(sites) {
    for (const site of sites) {
      for (const alarm of site.openAlarms) {
        silenceIfResolved(alarm)
        const isSeen = selectIsSeen(store.getState(), alarm.notificationId)
        if (!isSeen && site.membership.notifyEnabled && isAlertDue(alarm, Date.now())) {
          presentMessage(createAlarmMessage(i18n.t, site, alarm))
        }
      }
    }
    listedAlarmIds = new Set(sites.flatMap((site) => site.openAlarms.map((alarm) => alarm.id)))
    checkUnlistedFires()
  }

  socket.on('alarm:update', silenceIfResolved)
  const unsubscribeFromSites = subscribeToFetchedSites(runtime, handleSites)

  return () => {
    socket.off('alarm:update', silenceIfResolved)
    unsubscribeFromSites()
    stopSync()
  }
}
