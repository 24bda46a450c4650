import { waitUntilActive } from '../tools/appState'
import { waitForTimeout } from '../tools/timers'

const READ_RETRY_INTERVAL_MS = 1000

/**
 * Protects `secureStorage` from a locked phone, where keychain reads fail and writes destroy the
 * value. A read is retried until it succeeds, so a failure is never mistaken for an absent value.
 * Writes wait, in order, until the app is active.
 *
 * @param {import('./interfaces').KeyValueStorage} secureStorage
 */
export function guardSecureStorage(secureStorage) {
  let lastWrite = Promise.resolve()

  function enqueueWrite(writeValue) {
    lastWrite = lastWrite.then(waitUntilActive, waitUntilActive).then(writeValue)
    return lastWrite
  }

  async function getItem(key) {
    for (;;) {
      try {
        return await secureStorage.getItem(key)
      } catch {
        await waitForTimeout(READ_RETRY_INTERVAL_MS)
      }
    }
  }

  return {
    getItem,
    /** Settles as the most recent write does. */
    waitForWrites: () => lastWrite,
    setItem: (key, value) => enqueueWrite(() => secureStorage.setItem(key, value)),
    // The iOS keychain rejects the removal of an absent key.
    removeItem: (key) =>
      enqueueWrite(async () => {
        if (await getItem(key)) await secureStorage.removeItem(key)
      })
  }
}
