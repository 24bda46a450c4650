import { cancelMatchingNotifications } from '../notifications/cancelNotifications'
import { createPresenter } from '../notifications/createPresenter'
import { startAcknowledgements } from '../notifications/startAcknowledgements'
import { startAlarmReconciliation } from '../notifications/startAlarmReconciliation'
import { startBackgroundMonitoring } from '../notifications/startBackgroundMonitoring'
import { startSyncTask } from './startSyncTask'

/** Session task: turns pushes and open alarms into notifications. */
export function startNotifications(runtime) {
  const { push } = runtime.services
  const { acknowledgeNotification, stopAcknowledgements } = startAcknowledgements(runtime.api)
  const { presentMessage, closePresenter } = createPresenter(runtime, acknowledgeNotification)
  const registerToken = async () => push.register(await push.getToken())

  const stopFunctions = [
    push.onMessage(presentMessage),
    push.connect(runtime),
    startSyncTask(registerToken).stopSync,
    startAlarmReconciliation(runtime, presentMessage),
    startBackgroundMonitoring(runtime),
    stopAcknowledgements,
    closePresenter
  ]
  return () => stopFunctions.forEach((stopTask) => stopTask())
}

/** Removes what a session leaves in the operating system: its notifications and the foreground service. */
export async function clearNotifications({ services: { notifier } }) {
  await cancelMatchingNotifications(notifier, () => true)
  notifier.disableMonitoring()
}
