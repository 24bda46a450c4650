import { onlineManager } from '@tanstack/react-query'
import { useCallback, useSyncExternalStore } from 'react'

import { useRuntime } from '../services/context'
import { useHasExpired } from '../tools/useHasExpired'

const MAX_AGE_WITH_SOCKET_MS = 45_000
const MAX_AGE_WITHOUT_SOCKET_MS = 10_000

/** Whether the server answered the most recent request. */
export function useIsOnline() {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline())
}

export function useIsSocketConnected() {
  const { socket } = useRuntime()
  const subscribeToSocket = useCallback(
    (listener) => {
      socket.on('connect', listener).on('disconnect', listener)
      return () => socket.off('connect', listener).off('disconnect', listener)
    },
    [socket]
  )
  return useSyncExternalStore(subscribeToSocket, () => socket.connected)
}

/** Whether the data of a polled `query` may no longer be the receiver's current state. */
export function useIsStale(query) {
  const isOnline = useIsOnline()
  const maxAgeMs = useIsSocketConnected() ? MAX_AGE_WITH_SOCKET_MS : MAX_AGE_WITHOUT_SOCKET_MS
  const hasExpired = useHasExpired(query.dataUpdatedAt + maxAgeMs)
  return !isOnline || query.isError || hasExpired
}
