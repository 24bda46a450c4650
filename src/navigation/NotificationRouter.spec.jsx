import { act, render, screen, waitFor } from '@testing-library/react-native'

import { buildPage, buildZone, renderApp, SITE, USER } from '../../dev/testing'
import { buildPushMessage, waitForShade } from '../../dev/testing/notifications'
import { createNotificationServices } from '../../dev/testing/notificationServices'
import { App } from '../App'
import { navigationRef } from './navigationRef'

const handlers = { 'GET /alarms/{alarm_id}/timeline': buildPage([]) }

async function tapMessage({ services }, message) {
  await act(async () => services.push.emitMessage(message))
  await act(async () => services.notifier.tapNotification(message.notificationId))
}

function waitForRoute(expectedRoute) {
  return waitFor(() => expect(navigationRef.getCurrentRoute()).toMatchObject(expectedRoute))
}

function launchByTap(options) {
  const services = createNotificationServices({
    notifications: [{ message: buildPushMessage() }],
    launchNotificationId: 'alarm-1'
  })
  return renderApp({ handlers, services, ...options })
}

test('a tapped fire shows its location before any request returns', async () => {
  const { services } = await renderApp({
    handlers: { ...handlers, 'GET /alarms/{alarm_id}': () => new Promise(() => {}) }
  })
  const zone = buildZone({ floor: '4F', name: 'Kitchen' })
  const { notificationId } = await act(async () => services.push.emitFire({ site: SITE, zone }))

  await act(async () => services.notifier.tapNotification(notificationId))

  expect(await screen.findByRole('heading', { name: '4F · Kitchen' })).toBeOnTheScreen()
})

test("a tapped outage opens the site's dashboard", async () => {
  const app = await renderApp()

  await tapMessage(app, { notificationId: 'outage-1', type: 'receiver_offline', data: { siteId: SITE.id } })

  await waitForRoute({ name: 'SiteDashboard', params: { siteId: SITE.id } })
})

test('a tap that starts the app opens the alarm', async () => {
  await launchByTap()

  await waitForRoute({ name: 'AlarmDetail', params: { alarmId: 'alarm-1' } })
})

test('a tap is held until the user has signed in', async () => {
  const { runtime } = await launchByTap({ isSignedIn: false })
  await waitForRoute({ name: 'SignIn' })

  await act(() => runtime.session.startSession({ token: 'token-1', user: USER }))

  await waitForRoute({ name: 'AlarmDetail' })
})

test('a tap is not replayed when the app is mounted again', async () => {
  const { runtime } = await launchByTap()
  await waitForRoute({ name: 'AlarmDetail' })

  screen.unmount()
  render(<App runtime={runtime} />)
  await screen.findByRole('heading', { name: 'Sites' })

  expect(navigationRef.getRootState().routes).toHaveLength(1)
})

test.each(['alarm-1', 'correction-1'])(
  'opening an alarm inside the app silences only its notification %s',
  async (notificationId) => {
    const app = await renderApp({ handlers })
    await app.emitEvent('notification:new', buildPushMessage({ notificationId }))
    await app.emitEvent('notification:new', buildPushMessage({ id: 'alarm-2' }))
    await waitForShade(app, [notificationId, 'alarm-2'])

    await act(async () => navigationRef.navigate('AlarmDetail', { alarmId: 'alarm-1' }))

    await waitForShade(app, ['alarm-2'])
  }
)

test('a correction sounds on a phone that was left on that alarm', async () => {
  const app = await renderApp({ handlers, route: ['AlarmDetail', { alarmId: 'alarm-1' }] })

  await app.emitEvent('notification:new', buildPushMessage({ notificationId: 'correction-1' }))

  await waitForShade(app, ['correction-1'])
})
