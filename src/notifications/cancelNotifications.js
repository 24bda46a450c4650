import { queryKeys } from '../api/queryKeys'
import { notificationsSeen } from '../store/notifications'

/** Removes the displayed notifications whose message matches `predicate`, which also ends their sound. */
export async function cancelMatchingNotifications(notifier, predicate) {
  const messages = (await notifier.listDisplayedMessages()).filter(predicate)
  await notifier.cancelNotifications(messages.map((message) => message.notificationId))
}

/**
 * Removes the alerts that this state of `alarm` knows of, and suppresses a late delivery of them. A
 * later correction has a new notificationId, so stale data can't remove its alert.
 */
export function silenceAlarm({ store, services, queryClient }, { id, notificationId = id }) {
  store.dispatch(notificationsSeen([id, notificationId]))
  queryClient.setQueryData(queryKeys.clearedFires, (fires) => fires?.filter((fire) => fire.id !== id))
  return services.notifier.cancelNotifications([id, notificationId])
}
