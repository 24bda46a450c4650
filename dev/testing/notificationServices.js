import { createFakeNotifier } from '../services/createFakeNotifier'
import { createFakePushService } from '../services/createFakePushService'
import { buildAlarmDetail } from './fixtures'
import { ACKNOWLEDGE_ROUTE } from './notifications'

export function createNotificationServices(notifierState) {
  const notifier = createFakeNotifier(notifierState)
  return { notifier, push: createFakePushService(notifier) }
}

export const NOTIFICATION_HANDLERS = {
  'PUT /push-tokens': null,
  'GET /alarms/{alarm_id}': () => buildAlarmDetail(),
  [ACKNOWLEDGE_ROUTE]: null
}
