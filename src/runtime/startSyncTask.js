import { onlineManager } from '@tanstack/react-query'

import { subscribeToResume } from '../tools/appState'

const MIN_RETRY_DELAY_MS = 5000
const MAX_RETRY_DELAY_MS = 5 * 60 * 1000

/**
 * Runs `syncData(signal)` now, on reconnect, on resume and on `requestSync()`, one run at a time.
 * A run that throws is retried with backoff. `stopSync()` aborts `signal`.
 */
export function startSyncTask(syncData) {
  const controller = new AbortController()
  const { signal } = controller
  let isRunning = false
  let isRequested = false
  let retryDelayMs = MIN_RETRY_DELAY_MS
  let retryTimer

  async function runSync() {
    clearTimeout(retryTimer)
    try {
      await syncData(signal)
      retryDelayMs = MIN_RETRY_DELAY_MS
    } catch (error) {
      if (signal.aborted) return
      if (error.name !== 'ApiError') console.warn('A background sync failed.', error)
      retryTimer = setTimeout(requestSync, retryDelayMs)
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS)
    }
  }

  async function requestSync() {
    isRequested = true
    if (isRunning) return
    isRunning = true
    while (isRequested && !signal.aborted) {
      isRequested = false
      await runSync()
    }
    isRunning = false
  }

  const unsubscribeFromResume = subscribeToResume(requestSync)
  const unsubscribeFromOnline = onlineManager.subscribe((isOnline) => {
    // A run's own requests also change the online state, and must not bypass the backoff.
    if (isOnline && !isRunning) requestSync()
  })
  requestSync()

  function stopSync() {
    controller.abort()
    clearTimeout(retryTimer)
    unsubscribeFromResume()
    unsubscribeFromOnline()
  }

  return { requestSync, stopSync }
}
