import { fireEvent, screen } from '@testing-library/react-native'

import {
  advanceTime,
  createErrorResponse,
  createMemoryStorage,
  renderAlarm,
  renderApp
} from '../../dev/testing'

jest.useFakeTimers()

const dumpStorage = ({ storage, secureStorage }) =>
  [...storage.values.values(), ...secureStorage.values.values()].join('\n')

describe('after a 401', () => {
  async function expireSession() {
    const app = await renderAlarm()
    await advanceTime(3000)
    expect(dumpStorage(app.services)).toMatch('Hanbit')
    app.api.setHandler('GET /sites', createErrorResponse(401, 'unauthorized'))
    await app.emitEvent('membership:update', {})
    await advanceTime(100)
    await advanceTime(3000)
    return app
  }

  test('Sign-in says that alarms have stopped', async () => {
    await expireSession()
    expect(screen.getByText(/This phone gets no alarms until you sign in again/)).toBeOnTheScreen()
  })

  test('no token, user or site data remains in storage', async () => {
    const { services } = await expireSession()
    expect(dumpStorage(services)).not.toMatch(/token-1|manager@|Hanbit|Electrical|site-1|alarm-1/)
  })

  test('no site data remains in memory', async () => {
    const { runtime } = await expireSession()
    const queryData = runtime.queryClient
      .getQueryCache()
      .getAll()
      .map((query) => query.state.data)
    expect(JSON.stringify([queryData, runtime.store.getState()])).not.toMatch(/Hanbit|site-1|alarm-1/)
  })

  test('no floor plan remains', async () => {
    const { services } = await expireSession()
    expect([...services.fileCache.fileNames]).toEqual([])
  })
})

test('erases a token that outlived an uninstall', async () => {
  const secureStorage = createMemoryStorage()
  await secureStorage.setItem('sessionToken', 'token-0')
  await renderApp({ services: { secureStorage }, isSignedIn: false })
  expect(await secureStorage.getItem('sessionToken')).toBeNull()
})

describe('Sign out', () => {
  async function signOut(options) {
    const app = await renderApp({
      route: ['Tabs', { screen: 'More' }],
      handlers: { 'POST /auth/sign-out': undefined },
      ...options
    })
    fireEvent.press(await screen.findByRole('button', { name: /Sign out/ }))
    await screen.findByText('Sign out?')
    fireEvent.press(screen.getByLabelText('Sign out'))
    await screen.findByRole('button', { name: 'Send code' })
    return app
  }

  test('revokes the session on the server', async () => {
    const { api } = await signOut()
    expect(api.getRequests('POST /auth/sign-out')).toHaveLength(1)
  })

  test('erases the token while offline', async () => {
    const { services } = await signOut({ isOffline: true })
    expect(dumpStorage(services)).not.toMatch('token-1')
  })
})
