import uuid from 'react-native-uuid'

import { i18n } from '../i18n'
import { cancelMatchingNotifications } from './cancelNotifications'

// Longer than a lift ride or a server restart.
const WARNING_DELAY_MS = 5 * 60 * 1000

/**
 * Keeps the foreground service running and its status current. That status is silent, so a
 * disconnection that lasts also raises one audible notification.
 */
export function startBackgroundMonitoring({ socket, services: { notifier } }) {
  let warningTimer

  function displayWarning() {
    const message = {
      notificationId: uuid.v4(),
      type: 'connection_lost',
      title: i18n.t('notifications.check.connection.failed'),
      body: i18n.t('notifications.check.connection.detail'),
      data: {}
    }
    notifier
      .displayMessage(message)
      .catch((error) => console.warn('The connection warning was not displayed.', error))
  }

  function reportConnection() {
    notifier.enableMonitoring(socket.connected)
    clearTimeout(warningTimer)
    if (socket.connected) cancelMatchingNotifications(notifier, ({ type }) => type === 'connection_lost')
    else warningTimer = setTimeout(displayWarning, WARNING_DELAY_MS)
  }

  socket.on('connect', reportConnection).on('disconnect', reportConnection)
  reportConnection()

  return () => {
    clearTimeout(warningTimer)
    socket.off('connect', reportConnection).off('disconnect', reportConnection)
  }
}
