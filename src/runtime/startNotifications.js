import { AppState } from 'react-native'

import { i18n } from '../i18n'
import { cancelMatchingNotifications } from '../notifications/cancelNotifications'
import { createPresenter } from '../notifications/createPresenter'
import { startAcknowledgements } from '../notifications/startAcknowledgements'
import { startAlarmReconciliation } from '../notifications/startAlarmReconciliation'
import { startBackgroundMonitoring } from '../notifications/startBackgroundMonitoring'
import { selectSoundId } from '../store/notifications'
import { startSyncTask } from './startSyncTask'

const EXPIRY_NOTIFICATION_ID = 'session-expired'

/** Session task: turns pushes and open alarms into notifications. */
export function startNotifications(runtime) {
  const { push, notifier } = runtime.services
  notifier.cancelNotifications([EXPIRY_NOTIFICATION_ID])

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
  await cancelMatchingNotifications(
    notifier,
    ({ notificationId }) => notificationId !== EXPIRY_NOTIFICATION_ID
  )
  notifier.disableMonitoring()
}

/** Tells a user who can't see the Sign-in screen that this phone has stopped alerting. */
export async function announceSessionExpiry({ store, services: { notifier } }) {
  if (AppState.currentState === 'active') return
  const message = {
    notificationId: EXPIRY_NOTIFICATION_ID,
    type: 'connection_lost',
    title: i18n.t('notifications.titles.sessionExpired'),
    body: i18n.t('signIn.sessionExpired'),
    data: {}
  }
  await notifier.displayMessage(message, selectSoundId(store.getState()))
}
