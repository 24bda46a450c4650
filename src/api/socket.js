/** Creates the app's one Socket.IO connection, closed until a session starts. */
export function createSocket({ baseUrl, io, getToken }) {
  return io(baseUrl, {
    autoConnect: false,
    transports: ['websocket'],
    auth: (sendAuth) => sendAuth({ token: getToken() }),
    timeout: 15_000,
    reconnectionDelay: 500,
    reconnectionDelayMax: 10_000
  })
}
