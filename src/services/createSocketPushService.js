import uuid from 'react-native-uuid'

/**
 * The PushService that needs no vendor: messages arrive on the app's own socket. That works in the
 * background only on Android, where a foreground service keeps the socket open.
 *
 * @param {import('./notificationInterfaces').Notifier} notifier
 * @returns {import('./notificationInterfaces').PushService}
 */
export function createSocketPushService(notifier) {
  // The prefix lets a push relay tell this token from a vendor's.
  const socketToken = `socket:${uuid.v4()}`
  const listeners = new Set()
  let api = null

  function deliverMessage(message) {
    listeners.forEach((listener) => listener(message))
  }

  return {
    connect(connection) {
      api = connection.api
      connection.socket.on('notification:new', deliverMessage)
      return () => connection.socket.off('notification:new', deliverMessage)
    },
    getToken: async () => socketToken,
    async register(token) {
      await api.PUT('/push-tokens', { body: { token, platform: notifier.platform } })
    },
    onMessage(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    onOpen: notifier.subscribeToTaps,
    permissionStatus: notifier.getPermissionStatus,
    canDeliverInBackground: () => notifier.platform === 'android'
  }
}
