import { createSocketPushService } from '../createSocketPushService'
import { createNotifeeNotifier } from './notifeeNotifier'

export function createNotificationServices() {
  const notifier = createNotifeeNotifier()
  return { notifier, push: createSocketPushService(notifier) }
}
