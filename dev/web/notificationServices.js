import { createFakeNotifier } from '../services/createFakeNotifier'
import { createFakePushService } from '../services/createFakePushService'
import { mountNotificationShade } from './NotificationShade'

const STORAGE_KEY = 'fakeNotifier'

/** The fakes are also `window.bongsuFakes`, for the console and the end-to-end tests. */
export function createNotificationServices() {
  // Like a phone's notification shade and settings, the fake's state outlives the app's process.
  const notifier = createFakeNotifier(JSON.parse(sessionStorage.getItem(STORAGE_KEY)))
  const saveState = () => sessionStorage.setItem(STORAGE_KEY, JSON.stringify(notifier.getState()))
  saveState()
  notifier.subscribeToState(saveState)
  mountNotificationShade(notifier)

  window.bongsuFakes = { notifier, push: createFakePushService(notifier) }
  return window.bongsuFakes
}
