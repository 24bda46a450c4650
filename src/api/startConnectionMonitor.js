import NetInfo from '@react-native-community/netinfo'
import { onlineManager } from '@tanstack/react-query'

import { subscribeToResume } from '../tools/appState'
import { refetchLiveQueries } from './liveQueries'

const PROBE_INTERVAL_MS = 5000

/** Session task: keeps the socket connected, and refetches whenever events may have been missed. */
export function startConnectionMonitor({ socket, queryClient }) {
  let networkKey

  function refetchMatching(predicate) {
    queryClient.refetchQueries({ type: 'active', predicate }, { cancelRefetch: false })
  }

  function refetchFailedQueries() {
    refetchMatching((query) => Boolean(query.state.error?.isNetworkError))
  }

  function probeServer() {
    refetchMatching((query) => Boolean(query.meta?.isLive))
  }

  function handleConnect() {
    onlineManager.setOnline(true)
    refetchLiveQueries(queryClient).then(refetchFailedQueries)
  }

  function checkConnection() {
    // Socket.IO doesn't retry by itself after the server has refused or closed the connection.
    if (!socket.active) socket.connect()
    if (!socket.connected || !onlineManager.isOnline()) probeServer()
    if (onlineManager.isOnline()) refetchFailedQueries()
  }

  // After a suspension or a network change, a dead socket still reports that it is connected.
  function reconnectSocket() {
    socket.disconnect().connect()
    refetchLiveQueries(queryClient)
  }

  function handleNetworkChange({ type, isConnected }) {
    const previousKey = networkKey
    networkKey = `${type}:${isConnected}`
    if (networkKey === previousKey) return
    if (isConnected === false) onlineManager.setOnline(false)
    if (previousKey !== undefined) reconnectSocket()
  }

  // A revoked session closes or refuses the socket; the probe's 401 then ends the session.
  socket.on('connect', handleConnect).on('disconnect', probeServer).on('connect_error', probeServer)
  socket.connect()
  const timer = setInterval(checkConnection, PROBE_INTERVAL_MS)
  const unsubscribeFromResume = subscribeToResume(reconnectSocket)
  const unsubscribeFromNetwork = NetInfo.addEventListener(handleNetworkChange)

  return () => {
    clearInterval(timer)
    unsubscribeFromResume()
    unsubscribeFromNetwork()
    socket.off('connect', handleConnect).off('disconnect', probeServer).off('connect_error', probeServer)
    socket.disconnect()
  }
}
