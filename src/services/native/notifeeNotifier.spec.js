// Only the native modules are faked, so notifee's own validation checks every notification.
import { existsSync, readFileSync } from 'node:fs'

import { SOUND_IDS } from '../../store/notifications'

const FIRE = {
  notificationId: 'alarm-1',
  type: 'fire',
  title: 'Fire alarm: Hanbit Tower',
  body: 'B1 · Electrical room',
  data: { alarmId: 'alarm-1', x: null }
}
const FAULT = { ...FIRE, notificationId: 'fault-1', type: 'fault' }

/** Loads the adapter on `platform`. `shade` holds what it has handed to the system, by id. */
function loadNotifier(platform, nativeOverrides) {
  jest.resetModules()
  const { AppRegistry, DeviceEventEmitter, NativeModules, Platform } = require('react-native')
  const shade = new Map()
  Platform.OS = platform
  NativeModules.BongsuAlerts = { startSoundWatchdog: jest.fn(), disableMonitoring: jest.fn() }
  NativeModules.NotifeeApiModule = {
    addListener() {},
    removeListeners() {},
    getInitialNotification: async () => null,
    isChannelBlocked: async () => false,
    getNotificationSettings: async () => ({ authorizationStatus: 1, ios: { criticalAlert: 1, sound: 1 } }),
    displayNotification: jest.fn(async (notification) => void shade.set(notification.id, notification)),
    getDisplayedNotifications: async () =>
      [...shade.values()].map((notification, date) => ({ notification, date })),
    cancelAllNotificationsWithIds: async (ids) => ids.forEach((id) => shade.delete(id)),
    ...nativeOverrides
  }
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation()
  const notifier = require('./notifeeNotifier').createNotifeeNotifier()

  return {
    notifier,
    shade,
    nativeModules: NativeModules,
    emitPress: (notification) =>
      DeviceEventEmitter.emit('app.notifee.notification-event', { type: 1, detail: { notification } }),
    emitDismissal: (notification) =>
      DeviceEventEmitter.emit('app.notifee.notification-event', { type: 0, detail: { notification } }),
    runHeadlessTask: (taskKey, data) => registerTask.mock.calls.find(([key]) => key === taskKey)[1]()(data)
  }
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

describe('on Android', () => {
  test("a fire loops on the chosen sound's channel and is readable on the lock screen", async () => {
    const { notifier, shade } = loadNotifier('android')

    await notifier.displayMessage(FIRE, 'bell')

    expect(shade.get('alarm-1').android).toMatchObject({
      channelId: 'fire_bell',
      category: 'alarm',
      loopSound: true,
      ongoing: true,
      visibility: 1
    })
  })

  test('a fire that is swiped away is posted again with its sound', async () => {
    const { notifier, shade, emitDismissal } = loadNotifier('android')
    await notifier.displayMessage(FIRE, 'bell')
    const notification = shade.get('alarm-1')
    shade.clear()

    emitDismissal(notification)
    await jest.advanceTimersByTimeAsync(0)

    expect(shade.get('alarm-1').android.channelId).toBe('fire_bell')
  })

  test('a fire does not open the app over the lock screen', async () => {
    const { notifier, shade } = loadNotifier('android')

    await notifier.displayMessage(FIRE, 'bell')

    expect(shade.get('alarm-1').android.fullScreenAction).toBeUndefined()
  })

  test('a fire starts the sound watchdog', async () => {
    const { notifier, nativeModules } = loadNotifier('android')
    nativeModules.BongsuAlerts.startSoundWatchdog.mockClear()

    await notifier.displayMessage(FIRE, 'bell')

    expect(nativeModules.BongsuAlerts.startSoundWatchdog).toHaveBeenCalled()
  })

  test('a fault sounds once, on the quieter channel', async () => {
    const { notifier, shade } = loadNotifier('android')

    await notifier.displayMessage(FAULT, 'bell')

    expect(shade.get('fault-1').android).toMatchObject({ channelId: 'faults', loopSound: false })
  })

  test('markup in a zone name stays text', async () => {
    const { notifier, shade } = loadNotifier('android')

    await notifier.displayMessage({ ...FIRE, body: 'R&D <Lab>' }, 'bell')

    expect(shade.get('alarm-1').body).toBe('R&amp;D &lt;Lab>')
  })

  test('a blocked channel is reported as a failure', async () => {
    const { notifier } = loadNotifier('android', { isChannelBlocked: async () => true })

    await expect(notifier.displayMessage(FIRE, 'bell')).rejects.toThrow('fire_bell is blocked')
  })

  test('a flood of faults neither fills the shade nor evicts a fire', async () => {
    const { notifier, shade } = loadNotifier('android')
    await notifier.displayMessage(FIRE, 'bell')

    for (let index = 0; index < 60; index++) {
      await notifier.displayMessage({ ...FAULT, notificationId: `fault-${index}` }, 'bell')
    }

    expect([shade.size, shade.has('alarm-1')]).toEqual([20, true])
  })

  test('a tap while no activity exists is held for the next listener', async () => {
    const { notifier, shade, runHeadlessTask } = loadNotifier('android')
    await notifier.displayMessage(FIRE, 'bell')
    const listener = jest.fn()

    await runHeadlessTask('app.notifee.notification-event', {
      type: 1,
      detail: { notification: shade.get('alarm-1') }
    })
    notifier.subscribeToTaps(listener)

    expect(listener.mock.calls).toEqual([[FIRE]])
  })

  test("the foreground service's task ends when monitoring is disabled", async () => {
    const { notifier, runHeadlessTask } = loadNotifier('android')
    const task = runHeadlessTask('BongsuMonitoring')

    notifier.disableMonitoring()

    await expect(task).resolves.toBeUndefined()
  })
})

describe('on iOS', () => {
  test('a fire is a critical alert with the chosen sound', async () => {
    const { notifier, shade } = loadNotifier('ios')

    await notifier.displayMessage(FIRE, 'pulse')

    expect(shade.get('alarm-1').ios).toMatchObject({
      sound: 'fire_pulse.wav',
      critical: true,
      interruptionLevel: 'critical'
    })
  })

  test('a fire is time-sensitive without the critical alert permission', async () => {
    const getNotificationSettings = async () => ({
      authorizationStatus: 1,
      ios: { criticalAlert: 0, sound: 1 }
    })
    const { notifier, shade } = loadNotifier('ios', { getNotificationSettings })

    await notifier.displayMessage(FIRE, 'pulse')

    expect(shade.get('alarm-1').ios).toMatchObject({
      sound: 'fire_pulse.wav',
      interruptionLevel: 'timeSensitive'
    })
  })

  test('a fire is repeated only while it is displayed', async () => {
    const { notifier, shade, nativeModules } = loadNotifier('ios')
    await notifier.displayMessage(FIRE, 'pulse')

    await jest.advanceTimersByTimeAsync(25_000)
    shade.clear()
    await jest.advanceTimersByTimeAsync(60_000)

    expect(nativeModules.NotifeeApiModule.displayNotification).toHaveBeenCalledTimes(3)
  })

  test('a cold-start tap that the system reports twice opens once', async () => {
    const notification = { id: 'alarm-1', data: { message: JSON.stringify(FIRE) } }
    const { notifier, emitPress } = loadNotifier('ios', {
      getInitialNotification: async () => ({ notification })
    })
    const listener = jest.fn()
    notifier.subscribeToTaps(listener)

    await jest.advanceTimersByTimeAsync(0)
    emitPress(notification)

    expect(listener.mock.calls).toEqual([[FIRE]])
  })
})

test.each(SOUND_IDS)('the sound %s ships in both native projects', (soundId) => {
  expect(existsSync(`assets/sounds/fire_${soundId}.wav`)).toBe(true)
  expect(readFileSync('android/app/src/main/java/kr/bongsu/app/alerts/AlertChannels.kt', 'utf8')).toContain(
    `"fire_${soundId}"`
  )
  expect(readFileSync('ios/Bongsu.xcodeproj/project.pbxproj', 'utf8')).toContain(
    `fire_${soundId}.wav in Resources`
  )
})
