import { onlineManager } from '@tanstack/react-query'
import { act, cleanup, render } from '@testing-library/react-native'

import { App } from '../../src/App'
import { navigationRef } from '../../src/navigation/navigationRef'
import { createRuntime } from '../../src/runtime/createRuntime'
import { createFakeApi } from './createFakeApi'
import { createFakeSocket } from './createFakeSocket'
import { createTestServices } from './createTestServices'
import { buildDashboard, buildPage, buildSiteSummary, USER } from './fixtures'
import { GUIDE_HANDLERS } from './guideHandlers'
import { NOTIFICATION_HANDLERS } from './notificationServices'
import { TRAINING_HANDLERS } from './trainingHandlers'

// What the session tasks request on every launch.
const DEFAULT_HANDLERS = {
  'GET /me': USER,
  'GET /sites': () => buildPage([buildSiteSummary()]),
  'GET /sites/{site_id}/dashboard': () => buildDashboard(),
  ...GUIDE_HANDLERS,
  ...NOTIFICATION_HANDLERS,
  ...TRAINING_HANDLERS
}

let runningApp = null

/** Ends the app's process. Its `services` keep their stored data, for a later `renderApp`. */
export async function stopApp() {
  if (!runningApp) return
  const { runtime, stopRuntime, api } = runningApp
  runningApp = null
  cleanup()
  await runtime.persistor.flush()
  stopRuntime()
  expect(api.unexpectedRequests).toEqual([])
}

afterEach(stopApp)

/**
 * Starts the whole app against fakes. A request without a handler fails the test.
 *
 * @param {object} [options]
 * @param {object} [options.handlers] Routes of the fake API, added to the defaults.
 * @param {[string, object?]} [options.route] The route name and params to open.
 * @param {object} [options.services] Overrides. Passing those of an earlier launch makes a restart.
 * @param {boolean} [options.isSignedIn] Whether to sign USER in when no session is stored.
 */
export async function renderApp({
  handlers,
  route,
  services: overrides,
  isSignedIn = true,
  isOffline = false
} = {}) {
  await stopApp()
  onlineManager.setOnline(true)
  const api = Object.assign(createFakeApi({ ...DEFAULT_HANDLERS, ...handlers }), { isOffline })
  const socket = Object.assign(createFakeSocket(), { isOffline })
  const services = { ...createTestServices(), ...overrides, fetch: api.fetch, io: () => socket }

  const runtime = createRuntime(services)
  runningApp = { runtime, api, stopRuntime: await runtime.startRuntime() }
  if (isSignedIn && !runtime.session.getToken())
    await runtime.session.startSession({ token: 'token-1', user: USER })

  render(<App runtime={runtime} />)
  await act(async () => {
    if (route) navigationRef.navigate(...route)
  })

  function setOffline(value) {
    api.isOffline = value
    socket.isOffline = value
    return act(async () => void socket.disconnect().connect())
  }

  function emitEvent(eventName, payload) {
    return act(async () => void socket.emit(eventName, { eventId: crypto.randomUUID(), ...payload }))
  }

  return { runtime, services, api, socket, setOffline, emitEvent }
}
