import { createTapBuffer } from '../../src/services/createTapBuffer'

const INITIAL_STATE = {
  platform: 'android',
  permissionStatus: 'granted',
  deviceSettings: {
    isSoundEnabled: true,
    canBypassDoNotDisturb: true,
    alarmVolume: 0.8,
    isBatteryUnrestricted: true
  },
  /** The notification shade, oldest first: `{ message, soundId }`. */
  notifications: [],
  /** The id of every notification that has alerted, repeats included. */
  displayedIds: [],
  /** The foreground service: 'stopped', 'connected' or 'disconnected'. */
  monitoringStatus: 'stopped',
  openedSettingsPage: null,
  /** The notification whose tap launches the app. */
  launchNotificationId: null
}

/**
 * A Notifier that holds the operating system's side in memory. Tests read it with `getState`, change it
 * with `setState` and `tapNotification`, and pass an earlier state to simulate a restart.
 */
export function createFakeNotifier(initialState) {
  const { recordTap, subscribeToTaps } = createTapBuffer()
  const listeners = new Set()
  let state = { ...INITIAL_STATE, ...initialState }

  function setState(changes) {
    state = { ...state, ...changes }
    listeners.forEach((listener) => listener())
  }

  function subscribeToState(listener) {
    listeners.add(listener)
    return () => listeners.delete(listener)
  }

  function listOtherNotifications(notificationIds) {
    return state.notifications.filter(({ message }) => !notificationIds.includes(message.notificationId))
  }

  function tapNotification(notificationId) {
    const { message } = state.notifications.find((entry) => entry.message.notificationId === notificationId)
    setState({ notifications: listOtherNotifications([notificationId]), launchNotificationId: null })
    recordTap(message)
  }

  if (state.launchNotificationId) tapNotification(state.launchNotificationId)

  return {
    get platform() {
      return state.platform
    },
    async displayMessage(message, soundId) {
      setState({
        notifications: [...listOtherNotifications([message.notificationId]), { message, soundId }],
        displayedIds: [...state.displayedIds, message.notificationId]
      })
    },
    listDisplayedMessages: async () => state.notifications.map(({ message }) => message),
    cancelNotifications: async (notificationIds) =>
      setState({ notifications: listOtherNotifications(notificationIds) }),
    subscribeToTaps,
    getPermissionStatus: async () => state.permissionStatus,
    requestPermission: async () => state.permissionStatus,
    getDeviceSettings: async () => state.deviceSettings,
    openSystemSettings: async (page) => setState({ openedSettingsPage: page }),
    enableMonitoring: (isConnected) =>
      setState({ monitoringStatus: isConnected ? 'connected' : 'disconnected' }),
    disableMonitoring: () => setState({ monitoringStatus: 'stopped' }),

    getState: () => state,
    setState,
    subscribeToState,
    tapNotification
  }
}
