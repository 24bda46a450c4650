import { EventEmitter } from 'node:events'

/** A Socket.IO client socket. `emit(eventName, payload)` delivers an event as the server would. */
export function createFakeSocket() {
  const socket = Object.assign(new EventEmitter().setMaxListeners(0), {
    active: false,
    connected: false,
    isOffline: false,

    connect() {
      socket.active = true
      Promise.resolve().then(() => {
        if (!socket.active || socket.connected || socket.isOffline) return
        socket.connected = true
        socket.emit('connect')
      })
      return socket
    },

    disconnect() {
      const wasConnected = socket.connected
      Object.assign(socket, { active: false, connected: false })
      if (wasConnected) socket.emit('disconnect')
      return socket
    }
  })
  return socket
}
