import { selectUser, sessionEnded, sessionNotFound, sessionStarted } from '../store/session'

const TOKEN_KEY = 'sessionToken'

/**
 * Owns the session token.
 *
 * @param {object} options
 * @param {() => () => void} options.startTasks Starts the signed-in work and returns its stop function.
 * @param {() => Promise<unknown>} options.clearCaches Erases what the phone holds outside the store.
 */
export function createSession({ store, persistor, secureStorage, startTasks, clearCaches }) {
  let token = null
  let stopRunningTasks = null

  function activateSession(sessionToken, user) {
    token = sessionToken
    store.dispatch(sessionStarted({ user }))
    stopRunningTasks = startTasks()
  }

  function stopTasks() {
    stopRunningTasks?.()
    stopRunningTasks = null
  }

  // A step that fails here runs again on the next launch, which finds no stored user.
  function eraseSessionData() {
    return Promise.allSettled([persistor.flush(), clearCaches(), secureStorage.removeItem(TOKEN_KEY)])
  }

  /** @param {'expired' | 'signedOut'} reason */
  async function endSession(reason) {
    token = null
    stopTasks()
    store.dispatch(sessionEnded({ reason }))
    await eraseSessionData()
  }

  async function startSession(credentials) {
    await secureStorage.setItem(TOKEN_KEY, credentials.token)
    stopTasks()
    activateSession(credentials.token, credentials.user)
    await persistor.flush()
  }

  async function restoreSession() {
    const user = selectUser(store.getState())
    if (!user) {
      // The iOS keychain outlives an uninstall, so a token without a stored user is erased.
      store.dispatch(sessionNotFound())
      await eraseSessionData()
      return
    }
    const storedToken = await secureStorage.getItem(TOKEN_KEY)
    if (storedToken) activateSession(storedToken, user)
    else await endSession('expired')
  }

  return { getToken: () => token, startSession, restoreSession, endSession, stopTasks }
}
