import { advanceTime, renderApp } from '../../dev/testing'
import { waitForShade } from '../../dev/testing/notifications'

const MINUTE_MS = 60_000

jest.useFakeTimers()

test.each([
  ['connected', false],
  ['disconnected', true]
])('the foreground service reports "%s"', async (expectedStatus, isOffline) => {
  const { services, setOffline } = await renderApp({ isOffline: !isOffline })

  await setOffline(isOffline)

  expect(services.notifier.getState().monitoringStatus).toBe(expectedStatus)
})

test('a disconnection of over five minutes raises one warning', async () => {
  const { services } = await renderApp({ isOffline: true })

  await advanceTime(11 * MINUTE_MS)

  expect(await services.notifier.listDisplayedMessages()).toMatchObject([
    { title: 'Not connected to the server' }
  ])
})

test('a shorter disconnection raises no warning', async () => {
  const { services, setOffline } = await renderApp({ isOffline: true })
  await advanceTime(4 * MINUTE_MS)

  await setOffline(false)
  await advanceTime(2 * MINUTE_MS)

  expect(services.notifier.getState().displayedIds).toEqual([])
})

test('reconnecting removes the warning', async () => {
  const app = await renderApp({ isOffline: true })
  await advanceTime(6 * MINUTE_MS)

  await app.setOffline(false)

  await waitForShade(app, [])
})
