import { applyAlarm, applyReceiverState, applyResetCommand } from './cacheUpdates'
import { createRefetchScheduler } from './liveQueries'

const MAX_SEEN_EVENT_COUNT = 2000
const CACHE_UPDATERS = {
  'alarm:new': applyAlarm,
  'alarm:update': applyAlarm,
  'receiver:state': applyReceiverState,
  'reset:state': applyResetCommand,
  'membership:update': null
}

/** Session task: applies each socket event to the cache at once, then refetches what it affects. */
export function startLiveUpdates({ socket, queryClient }) {
  const scheduleRefetch = createRefetchScheduler(queryClient)
  const seenEventIds = new Set()

  function recordEvent(eventId) {
    seenEventIds.add(eventId)
    if (seenEventIds.size > MAX_SEEN_EVENT_COUNT) seenEventIds.delete(seenEventIds.values().next().value)
  }

  const unsubscribers = Object.entries(CACHE_UPDATERS).map(([eventName, updateCache]) => {
    function handleEvent({ eventId, ...payload }) {
      if (seenEventIds.has(eventId)) return
      recordEvent(eventId)
      scheduleRefetch()
      updateCache?.(queryClient, payload)
    }
    socket.on(eventName, handleEvent)
    return () => socket.off(eventName, handleEvent)
  })

  return () => unsubscribers.forEach((unsubscribe) => unsubscribe())
}
