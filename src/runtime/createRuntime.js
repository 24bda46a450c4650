import NetInfo from '@react-native-community/netinfo'
import { focusManager } from '@tanstack/react-query'
import { AppState } from 'react-native'

import { createApiClient } from '../api/client'
import { createCachePersistence, createQueryClient } from '../api/queryClient'
import { createSocket } from '../api/socket'
import { applyDeviceLanguage } from '../i18n'
import { guardSecureStorage } from '../services/guardSecureStorage'
import { createStore } from '../store'
import { createSession } from './createSession'
import { startSessionTasks } from './sessionTasks'
import { removeUnusedPhotos } from './startInspectionQueue'
import { announceSessionExpiry, clearNotifications } from './startNotifications'

/** @typedef {ReturnType<typeof createRuntime>} Runtime */

function handleAppStateChange(state) {
  focusManager.setFocused(state === 'active')
  if (state === 'active') applyDeviceLanguage()
}

/**
 * Builds everything that lives outside React. On Android the socket and the alerts must keep
 * running after the activity, and with it the component tree, has been destroyed.
 *
 * @param {import('../services/interfaces').Services} services
 */
export function createRuntime(services) {
  const baseUrl = services.config.apiUrl
  const secureStorage = guardSecureStorage(services.secureStorage)
  const { store, persistor, rehydration } = createStore({ storage: services.storage, secureStorage })
  const queryClient = createQueryClient()
  const cachePersistence = createCachePersistence(queryClient, services.storage)

  const session = createSession({
    store,
    persistor,
    secureStorage,
    startTasks: () => startSessionTasks(runtime),
    clearCaches: () =>
      Promise.all([
        cachePersistence.clearCache(),
        services.fileCache.clearFiles(),
        clearNotifications(runtime),
        removeUnusedPhotos(runtime)
      ])
  })
  const { getToken } = session
  const api = createApiClient({
    baseUrl,
    fetch: services.fetch,
    getToken,
    onUnauthorized: () => Promise.all([session.endSession('expired'), announceSessionExpiry(runtime)])
  })
  const socket = createSocket({ baseUrl, io: services.io, getToken })

  /** Unlike `persistor.flush`, this rejects when the write to secure storage has failed. */
  async function flushStore() {
    await persistor.flush()
    await secureStorage.waitForWrites()
  }

  /** Restores the stored state and session. Resolves to the function that stops the runtime. */
  async function startRuntime() {
    // Reachability is decided by our own server, so NetInfo's probe of a third-party host is off.
    NetInfo.configure({ reachabilityShouldRun: () => false })
    const appStateSubscription = AppState.addEventListener('change', handleAppStateChange)
    await Promise.all([rehydration, cachePersistence.restoreCache()])
    const stopPersisting = cachePersistence.startPersisting()
    await session.restoreSession()

    return function stopRuntime() {
      appStateSubscription.remove()
      stopPersisting()
      session.stopTasks()
      queryClient.clear()
    }
  }

  const runtime = { services, store, persistor, queryClient, session, api, socket, flushStore, startRuntime }
  return runtime
}
