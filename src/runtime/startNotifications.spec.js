import { act, screen, waitFor } from '@testing-library/react-native'

import { buildAlarm, createErrorResponse, renderApp, setAppState } from '../../dev/testing'
import { createNotificationServices } from '../../dev/testing/notificationServices'
import {
  ACKNOWLEDGE_ROUTE,
  buildPushMessage,
  buildSitesHandler,
  drainNotifications,
  listAcknowledgedIds,
  waitForShade
} from '../../dev/testing/notifications'

const NON_FIRE = { status: 'confirmed', outcome: 'nonfire_fault' }

async function renderSoundingApp() {
  const app = await renderApp()
  await app.emitEvent('notification:new', buildPushMessage())
  await waitForShade(app, ['alarm-1'])
  return app
}

async function emitAlarmUpdate(app, changes) {
  await app.emitEvent('alarm:update', buildAlarm(changes))
  await drainNotifications(app)
}

afterEach(() => console.warn.mockRestore?.())

describe('delivery', () => {
  test('acknowledges a notification that it has displayed', async () => {
    const app = await renderSoundingApp()

    await waitFor(() => expect(listAcknowledgedIds(app)).toEqual(['alarm-1']))
  })

  test('alerts after the component tree has been destroyed', async () => {
    const app = await renderApp()
    screen.unmount()

    await app.emitEvent('notification:new', buildPushMessage())

    await waitForShade(app, ['alarm-1'])
  })

  test('a push, a socket event and a restart show one notification', async () => {
    const app = await renderApp()
    app.services.push.emitMessage(buildPushMessage())
    await app.emitEvent('notification:new', buildPushMessage())
    await drainNotifications(app)

    const restartedApp = await renderApp({
      services: app.services,
      handlers: buildSitesHandler({ openAlarms: [buildAlarm()] })
    })
    await screen.findAllByText(/Electrical room/)
    await restartedApp.emitEvent('notification:new', buildPushMessage())

    expect(await drainNotifications(restartedApp)).toEqual(['alarm-1'])
  })

  test('acknowledges a repeat again, because the first acknowledgement may have been lost', async () => {
    const app = await renderSoundingApp()
    await drainNotifications(app)

    await app.emitEvent('notification:new', buildPushMessage())

    await waitFor(() => expect(listAcknowledgedIds(app)).toEqual(['alarm-1', 'alarm-1']))
  })

  test('sends a failed acknowledgement after reconnecting', async () => {
    const app = await renderApp()
    await app.setOffline(true)
    app.services.push.emitMessage(buildPushMessage())
    await waitForShade(app, ['alarm-1'])

    await app.setOffline(false)

    await waitFor(() => expect(listAcknowledgedIds(app)).toEqual(['alarm-1']))
  })

  test('does not acknowledge a notification while the permission is denied', async () => {
    const app = await renderApp({ services: createNotificationServices({ permissionStatus: 'denied' }) })
    await app.emitEvent('notification:new', buildPushMessage())

    app.services.notifier.setState({ permissionStatus: 'granted' })
    await drainNotifications(app)

    expect(listAcknowledgedIds(app)).toEqual([])
  })

  test('displays the repeat of a notification whose display failed', async () => {
    jest.spyOn(console, 'warn').mockImplementation()
    const app = await renderApp()
    jest.spyOn(app.services.notifier, 'displayMessage').mockRejectedValueOnce(new Error('Channel blocked'))
    await app.emitEvent('notification:new', buildPushMessage())

    await app.emitEvent('notification:new', buildPushMessage())

    await waitForShade(app, ['alarm-1'])
  })

  test('shows each of two outages', async () => {
    const app = await renderApp()
    const outage = {
      type: 'receiver_offline',
      title: 'Receiver offline',
      body: 'Hanbit Tower',
      data: { siteId: 'site-1' }
    }

    await app.emitEvent('notification:new', { ...outage, notificationId: 'outage-1' })
    await app.emitEvent('notification:new', { ...outage, notificationId: 'outage-2' })

    await waitForShade(app, ['outage-1', 'outage-2'])
  })
})

describe('a sounding fire', () => {
  test.each([
    ['a non-fire confirmation', NON_FIRE],
    ['a reset', { status: 'reset', outcome: 'real_fire' }]
  ])('stops after %s', async (_, changes) => {
    const app = await renderSoundingApp()

    await emitAlarmUpdate(app, changes)

    await waitForShade(app, [])
  })

  test.each([
    ['a real-fire confirmation', { status: 'confirmed', outcome: 'real_fire' }],
    ['the zone clears by itself', { status: 'cleared' }]
  ])('continues after %s', async (_, changes) => {
    const app = await renderSoundingApp()

    await emitAlarmUpdate(app, changes)

    await waitForShade(app, ['alarm-1'])
  })

  test('does not start when its push arrives after the non-fire confirmation', async () => {
    const app = await renderApp()
    await emitAlarmUpdate(app, NON_FIRE)

    await app.emitEvent('notification:new', buildPushMessage())

    expect(await drainNotifications(app)).toEqual([])
  })

  test('stops when the non-fire confirmation arrives during its display', async () => {
    const app = await renderApp()

    app.services.push.emitMessage(buildPushMessage())
    await Promise.resolve()
    await emitAlarmUpdate(app, NON_FIRE)

    await waitForShade(app, [])
  })

  test('sounds again after a correction', async () => {
    const app = await renderSoundingApp()
    await emitAlarmUpdate(app, NON_FIRE)

    await app.emitEvent('notification:new', buildPushMessage({ notificationId: 'correction-1' }))

    await waitForShade(app, ['correction-1'])
  })

  test('continues when the outdated non-fire confirmation arrives after its correction', async () => {
    const app = await renderApp()
    await app.emitEvent('notification:new', buildPushMessage({ notificationId: 'correction-1' }))

    await emitAlarmUpdate(app, NON_FIRE)

    await waitForShade(app, ['correction-1'])
  })
})

describe('the session', () => {
  test('registers the push token on each launch', async () => {
    const { services } = await renderApp()

    const { api } = await renderApp({ services })

    const expectedBody = { token: await services.push.getToken(), platform: 'android' }
    await waitFor(() => expect(api.getRequests('PUT /push-tokens')[0]?.body).toEqual(expectedBody))
  })

  test('says that alerts have stopped after a 401 in the background', async () => {
    const app = await renderApp()
    await setAppState('background')

    app.api.setHandler('GET /sites', createErrorResponse(401, 'unauthorized'))
    await app.emitEvent('membership:update', {})

    await waitForShade(app, ['session-expired'])
    await setAppState('active')
  })

  test('leaves no notification and no foreground service after a 401', async () => {
    const app = await renderSoundingApp()

    app.api.setHandler(ACKNOWLEDGE_ROUTE, createErrorResponse(401, 'unauthorized'))
    await act(async () => app.services.push.emitMessage(buildPushMessage({ id: 'alarm-2' })))

    await waitFor(() =>
      expect(app.services.notifier.getState()).toMatchObject({
        notifications: [],
        monitoringStatus: 'stopped'
      })
    )
  })
})
