import { screen } from '@testing-library/react-native'

import { buildDashboard, buildMembership, renderApp, SITE } from '../../../dev/testing'

const route = ['SiteDashboard', { siteId: SITE.id }]

test('the dashboard says when the last test alert arrived', async () => {
  const { emitEvent } = await renderApp({ route })

  await emitEvent('notification:new', { notificationId: 'test-1', type: 'test', data: {} })

  expect(await screen.findByText(/^Last test alert received: \d\d:\d\d$/)).toBeOnTheScreen()
})

test('the dashboard of a muted site says that its alerts are off', async () => {
  const dashboard = buildDashboard({ membership: buildMembership({ notifyEnabled: false }) })

  await renderApp({ route, handlers: { 'GET /sites/{site_id}/dashboard': dashboard } })

  expect(await screen.findByText('Alerts are off for this site')).toBeOnTheScreen()
})

test('the dashboard stops promising alerts when the connection is lost', async () => {
  const { setOffline } = await renderApp({ route })
  await screen.findByText('This phone gets alerts')

  await setOffline(true)

  expect(await screen.findByText("This phone won't alert you")).toBeOnTheScreen()
})
