import { screen } from '@testing-library/react-native'

import {
  buildAlarm,
  buildAlarmDetail,
  buildMembership,
  createErrorResponse,
  renderApp
} from '../../dev/testing'
import { buildSitesHandler, drainNotifications, waitForShade } from '../../dev/testing/notifications'

const NON_FIRE = { status: 'confirmed', outcome: 'nonfire_other' }
const TWO_HOURS_AGO = new Date(Date.now() - 2 * 60 * 60 * 1000).toISOString()

const buildOpenAlarmHandler = (overrides) => buildSitesHandler({ openAlarms: [buildAlarm(overrides)] })

/** Replaces `handlers` while the app is disconnected, so that no socket event announces the change. */
async function changeWhileOffline(app, handlers) {
  await app.setOffline(true)
  Object.entries(handlers).forEach(([route, handler]) => app.api.setHandler(route, handler))
  await app.setOffline(false)
}

async function listAlertsAtLaunch(siteOverrides) {
  const app = await renderApp({ handlers: buildSitesHandler(siteOverrides) })
  await screen.findAllByText(/Hanbit Tower/)
  return drainNotifications(app)
}

test('an alarm raised while disconnected alerts on reconnect, with its site, floor and zone', async () => {
  const app = await renderApp()

  await changeWhileOffline(app, buildOpenAlarmHandler())

  await waitForShade(app, ['alarm-1'])
  expect(await app.services.notifier.listDisplayedMessages()).toMatchObject([
    { type: 'fire', title: 'Fire alarm: Hanbit Tower', body: 'B1 · Electrical room · Zone 3' }
  ])
})

test('a correction made while disconnected alerts on reconnect', async () => {
  const app = await renderApp({ handlers: buildOpenAlarmHandler(NON_FIRE) })

  await changeWhileOffline(
    app,
    buildOpenAlarmHandler({ status: 'confirmed', outcome: 'real_fire', notificationId: 'correction-1' })
  )

  await waitForShade(app, ['correction-1'])
})

test.each([
  ['an old fire that is still unconfirmed', { occurredAt: TWO_HOURS_AGO }],
  ['a confirmed real fire', { status: 'confirmed', outcome: 'real_fire' }],
  ['a recent fault', { type: 'fault' }]
])('%s alerts at launch', async (_, overrides) => {
  expect(await listAlertsAtLaunch({ openAlarms: [buildAlarm(overrides)] })).toEqual(['alarm-1'])
})

test.each([
  ['a confirmed non-fire', NON_FIRE],
  ['a fault from over an hour ago', { type: 'fault', occurredAt: TWO_HOURS_AGO }]
])('%s does not alert at launch', async (_, overrides) => {
  expect(await listAlertsAtLaunch({ openAlarms: [buildAlarm(overrides)] })).toEqual([])
})

test('a fault confirmed as a real fire while disconnected alerts as a fire', async () => {
  const app = await renderApp()
  const realFire = { type: 'fault', status: 'confirmed', outcome: 'real_fire', notificationId: 'real-fire-1' }

  await changeWhileOffline(app, buildOpenAlarmHandler(realFire))

  await waitForShade(app, ['real-fire-1'])
  expect(await app.services.notifier.listDisplayedMessages()).toMatchObject([{ type: 'fire' }])
})

test('a fire on a muted site does not alert', async () => {
  const membership = buildMembership({ notifyEnabled: false })

  expect(await listAlertsAtLaunch({ membership, openAlarms: [buildAlarm()] })).toEqual([])
})

test.each([
  ['it was confirmed as a non-fire', buildOpenAlarmHandler(NON_FIRE)],
  [
    'it was reset',
    { ...buildSitesHandler({}), 'GET /alarms/{alarm_id}': buildAlarmDetail({ status: 'reset' }) }
  ],
  [
    'the user was removed from the site',
    { ...buildSitesHandler(), 'GET /alarms/{alarm_id}': createErrorResponse(404, 'not_found') }
  ]
])('a fire stops sounding on reconnect if %s meanwhile', async (_, handlers) => {
  const app = await renderApp({ handlers: buildOpenAlarmHandler() })
  await waitForShade(app, ['alarm-1'])

  await changeWhileOffline(app, handlers)

  await waitForShade(app, [])
})

test('a fire that clears by itself stays in the banner while it sounds', async () => {
  const app = await renderApp({ handlers: buildOpenAlarmHandler() })
  await waitForShade(app, ['alarm-1'])

  await changeWhileOffline(app, {
    ...buildSitesHandler({}),
    'GET /alarms/{alarm_id}': buildAlarmDetail({ status: 'cleared' })
  })

  expect(await screen.findByLabelText(/^Fire alarm at Hanbit Tower/)).toBeOnTheScreen()
})
