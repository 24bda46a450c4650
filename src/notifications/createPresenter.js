import { notificationsSeen, selectIsSeen, selectSoundId, testReceived } from '../store/notifications'

/**
 * Displays each `notificationId` once. A message that couldn't be displayed stays unseen and
 * unacknowledged, so its next delivery tries again.
 */
export function createPresenter({ store, services: { push, notifier } }, acknowledgeNotification) {
  let lastPresentation = Promise.resolve()
  let isClosed = false

  const isSuppressed = (notificationId) => isClosed || selectIsSeen(store.getState(), notificationId)

  async function displayOnce(message) {
    const { notificationId } = message
    if (!isSuppressed(notificationId)) {
      if ((await push.permissionStatus()) !== 'granted') return
      await notifier.displayMessage(message, selectSoundId(store.getState()))

      // The alarm can be silenced, or the session can end, while the system is still displaying.
      if (isSuppressed(notificationId)) await notifier.cancelNotifications([notificationId])
      else recordDisplay(message)
    }
    acknowledgeNotification(notificationId)
  }

  function recordDisplay({ notificationId, type }) {
    store.dispatch(notificationsSeen([notificationId]))
    if (type === 'test') store.dispatch(testReceived({ notificationId, receivedAt: Date.now() }))
  }

  /** Messages are handled one at a time, so two deliveries of one can't both find it unseen. */
  function presentMessage(message) {
    lastPresentation = lastPresentation
      .then(() => displayOnce(message))
      .catch((error) => console.warn(`Notification ${message.notificationId} was not displayed.`, error))
  }

  function closePresenter() {
    isClosed = true
  }

  return { presentMessage, closePresenter }
}
