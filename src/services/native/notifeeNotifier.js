// notifee is no longer maintained, so this is the only module that imports it.
import notifee, {
  AndroidCategory,
  AndroidStyle,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  IOSNotificationSetting
} from '@notifee/react-native'
import { AppRegistry, Linking, NativeModules, Platform } from 'react-native'

import lightColors from '../../styles/lightColors.json'
import { createTapBuffer } from '../createTapBuffer'

// Android discards an app's new notifications while 50 are displayed, and some vendors at 24.
const MAX_DISPLAYED_COUNT = 20
const TEST_TIMEOUT_MS = 10_000
const IOS_REPEAT_INTERVAL_MS = 10_000

/** The name of the sound's file and the id of its Android channel (see AlertChannels.kt). */
const getSoundName = (soundId) => `fire_${soundId}`
const isFire = (message) => message.type === 'fire'
const usesFireSound = (message) => isFire(message) || message.type === 'test'
const escapeHtml = (text) => text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>')

// notifee rejects null values in `data`, so the message is stored as JSON.
const serializeMessage = (message, soundId) => ({
  id: message.notificationId,
  data: { message: JSON.stringify(message), soundId }
})
const parseMessage = (notification) => JSON.parse(notification?.data?.message ?? 'null')

function getPermissionStatus({ authorizationStatus }) {
  return authorizationStatus === AuthorizationStatus.AUTHORIZED ? 'granted' : 'denied'
}

/** Lists the displayed messages, oldest first. */
async function listDisplayedMessages() {
  const displayedNotifications = await notifee.getDisplayedNotifications()
  return displayedNotifications
    .sort((left, right) => Number(left.date) - Number(right.date))
    .map(({ notification }) => parseMessage(notification))
    .filter(Boolean)
}

/** Frees a slot for one more notification, and removes a fire only when nothing else is displayed. */
async function evictOldestNotification() {
  const messages = await listDisplayedMessages()
  if (messages.length < MAX_DISPLAYED_COUNT) return
  const evictedMessage = messages.find((message) => !isFire(message)) ?? messages[0]
  await notifee.cancelDisplayedNotification(evictedMessage.notificationId)
}

function createAndroidMethods() {
  const { BongsuAlerts } = NativeModules
  let finishMonitoringTask = null

  // MonitoringService.kt runs until this task's promise resolves.
  const runMonitoringTask = () =>
    new Promise((resolve) => {
      finishMonitoringTask = resolve
    })
  AppRegistry.registerHeadlessTask('BongsuMonitoring', () => runMonitoringTask)
  // A fire notification can outlive the process that displayed it.
  BongsuAlerts.startSoundWatchdog()

  const settingsOpeners = {
    notifications: () => notifee.openNotificationSettings(),
    fireChannel: (soundId) => notifee.openNotificationSettings(getSoundName(soundId)),
    volume: () => Linking.sendIntent('android.settings.SOUND_SETTINGS'),
    battery: () => BongsuAlerts.requestBatteryExemption()
  }

  async function displayMessage(message, soundId) {
    // notifee renders Android titles and bodies as HTML.
    const body = escapeHtml(message.body)
    const channelOptions = usesFireSound(message)
      ? {
          channelId: getSoundName(soundId),
          category: AndroidCategory.ALARM,
          loopSound: true,
          lightUpScreen: true
        }
      : { channelId: 'faults' }

    // Android drops a notification on a blocked channel without an error; it must not count as received.
    if (await notifee.isChannelBlocked(channelOptions.channelId)) {
      throw new Error(`The notification channel ${channelOptions.channelId} is blocked.`)
    }
    await evictOldestNotification()
    await notifee.displayNotification({
      ...serializeMessage(message, soundId),
      title: escapeHtml(message.title),
      body,
      android: {
        ...channelOptions,
        ...(message.type === 'test' && { timeoutAfter: TEST_TIMEOUT_MS }),
        color: isFire(message) ? lightColors.fire : lightColors.primary,
        ongoing: isFire(message),
        pressAction: { id: 'default' },
        showTimestamp: true,
        smallIcon: 'ic_notification',
        style: { type: AndroidStyle.BIGTEXT, text: body },
        visibility: AndroidVisibility.PUBLIC
      }
    })
    if (usesFireSound(message)) BongsuAlerts.startSoundWatchdog()
  }

  return {
    displayMessage,
    getDeviceSettings: (soundId) => BongsuAlerts.getDeviceSettings(getSoundName(soundId)),
    openSystemSettings: (page, soundId) => settingsOpeners[page](soundId),
    enableMonitoring: (isConnected) => BongsuAlerts.enableMonitoring(isConnected),
    disableMonitoring() {
      BongsuAlerts.disableMonitoring()
      finishMonitoringTask?.()
    }
  }
}

function createIosMethods() {
  let repeatTimer

  async function getDeviceSettings() {
    const { ios } = await notifee.getNotificationSettings()
    const canBypassDoNotDisturb = ios.criticalAlert === IOSNotificationSetting.ENABLED
    return {
      isSoundEnabled: canBypassDoNotDisturb || ios.sound === IOSNotificationSetting.ENABLED,
      canBypassDoNotDisturb,
      alarmVolume: null,
      isBatteryUnrestricted: null
    }
  }

  // iOS can't loop a notification's sound, so the newest fire is posted again while it is displayed.
  async function repeatDisplayedFire(soundId) {
    const fireMessage = (await listDisplayedMessages()).findLast(isFire)
    if (fireMessage) await displayMessage(fireMessage, soundId)
  }

  async function getSoundOptions(message, soundId) {
    if (!usesFireSound(message)) return { sound: 'default' }
    const sound = `${getSoundName(soundId)}.wav`
    const { canBypassDoNotDisturb } = await getDeviceSettings()
    return canBypassDoNotDisturb
      ? { sound, interruptionLevel: 'critical', critical: true, criticalVolume: 1 }
      : { sound, interruptionLevel: 'timeSensitive' }
  }

  async function displayMessage(message, soundId) {
    const ios = await getSoundOptions(message, soundId)
    await notifee.displayNotification({
      ...serializeMessage(message, soundId),
      title: message.title,
      body: message.body,
      ios
    })
    if (isFire(message)) {
      clearTimeout(repeatTimer)
      repeatTimer = setTimeout(() => repeatDisplayedFire(soundId), IOS_REPEAT_INTERVAL_MS)
    }
  }

  return {
    displayMessage,
    getDeviceSettings,
    openSystemSettings: () => Linking.openSettings(),
    // iOS suspends a background app, and has no equivalent of a foreground service.
    enableMonitoring() {},
    disableMonitoring() {}
  }
}

/**
 * Call this while the entry module loads: Android can start the app without rendering it.
 *
 * @returns {import('../notificationInterfaces').Notifier}
 */
export function createNotifeeNotifier() {
  const { recordTap, subscribeToTaps } = createTapBuffer()
  const platformMethods = Platform.OS === 'android' ? createAndroidMethods() : createIosMethods()

  function handleTap(notification) {
    const message = parseMessage(notification)
    if (message) recordTap(message)
  }

  // Android 14 lets the user swipe away an ongoing notification, but a fire sounds until it is opened.
  async function handleDismissal(notification) {
    const message = parseMessage(notification)
    if (message && isFire(message)) await platformMethods.displayMessage(message, notification.data.soundId)
  }

  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS) handleTap(detail.notification)
    if (type === EventType.DISMISSED) await handleDismissal(detail.notification)
  }

  notifee.onForegroundEvent(handleEvent)
  notifee.onBackgroundEvent(handleEvent)
  notifee.getInitialNotification().then((initialTap) => handleTap(initialTap?.notification))

  return {
    platform: Platform.OS,
    subscribeToTaps,
    listDisplayedMessages,
    cancelNotifications: (notificationIds) => notifee.cancelDisplayedNotifications(notificationIds),
    getPermissionStatus: async () => getPermissionStatus(await notifee.getNotificationSettings()),
    requestPermission: async () =>
      getPermissionStatus(await notifee.requestPermission({ criticalAlert: true })),
    ...platformMethods
  }
}
