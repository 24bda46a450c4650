import { startSyncTask } from '../runtime/startSyncTask'

/** Tells the server which notifications this phone has displayed, and retries until the request succeeds. */
export function startAcknowledgements(api) {
  const pendingIds = new Set()

  const { requestSync, stopSync } = startSyncTask(async (signal) => {
    for (const notificationId of pendingIds) {
      const params = { path: { notification_id: notificationId } }
      try {
        await api.POST('/notifications/{notification_id}/acknowledge', { params, signal })
      } catch (error) {
        // The server has deleted the notification, or the user has left its site.
        if (error.status !== 404) throw error
      }
      pendingIds.delete(notificationId)
    }
  })

  function acknowledgeNotification(notificationId) {
    pendingIds.add(notificationId)
    requestSync()
  }

  return { acknowledgeNotification, stopAcknowledgements: stopSync }
}
