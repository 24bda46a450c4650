/**
 * Passes each notification tap to the listener once. A tap that starts the app arrives before any
 * listener exists, so the latest one is held until a listener subscribes.
 */
export function createTapBuffer() {
  let listener = null
  let heldMessage = null
  let lastNotificationId = null

  function deliverHeldTap() {
    if (!listener || !heldMessage) return
    const message = heldMessage
    heldMessage = null
    listener(message)
  }

  function recordTap(message) {
    // A cold start reports its tap both as the initial notification and as a press event.
    if (message.notificationId === lastNotificationId) return
    lastNotificationId = message.notificationId
    heldMessage = message
    deliverHeldTap()
  }

  function subscribeToTaps(nextListener) {
    listener = nextListener
    deliverHeldTap()
    return () => {
      if (listener === nextListener) listener = null
    }
  }

  return { recordTap, subscribeToTaps }
}
