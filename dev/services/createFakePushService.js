import uuid from 'react-native-uuid'

import { i18n } from '../../src/i18n'
import { createAlarmMessage } from '../../src/notifications/alarmAlerts'
import { createSocketPushService } from '../../src/services/createSocketPushService'

/** A PushService that delivers the server's messages, and also those that a test emits. */
export function createFakePushService(notifier) {
  const socketPush = createSocketPushService(notifier)
  const listeners = new Set()

  function emitMessage(message) {
    listeners.forEach((listener) => listener(message))
  }

  /** Emits the fire push for `zone` of `site`, and returns its message. */
  function emitFire({ site, zone, alarmId = uuid.v4() }) {
    const alarm = {
      id: alarmId,
      notificationId: alarmId,
      type: 'fire',
      zone,
      occurredAt: new Date().toISOString()
    }
    const message = createAlarmMessage(i18n.t, site, alarm)
    emitMessage(message)
    return message
  }

  function onMessage(listener) {
    listeners.add(listener)
    return () => listeners.delete(listener)
  }

  socketPush.onMessage(emitMessage)
  return { ...socketPush, onMessage, emitMessage, emitFire }
}
