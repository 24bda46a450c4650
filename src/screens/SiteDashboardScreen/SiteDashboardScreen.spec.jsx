import { screen } from '@testing-library/react-native'

import { buildDashboard, buildReceiver, buildZone, renderApp, SITE } from '../../../dev/testing'

const DASHBOARD_ROUTE = 'GET /sites/{site_id}/dashboard'

function renderDashboard(overrides) {
  return renderApp({
    route: ['SiteDashboard', { siteId: SITE.id }],
    handlers: { [DASHBOARD_ROUTE]: buildDashboard(overrides) }
  })
}

test('counts the zones that need attention', async () => {
  const zones = ['normal', 'fault', 'disabled'].map((state, index) => buildZone({ number: index + 1, state }))
  await renderDashboard({ zones })
  expect(await screen.findByText('2 of 3 zones')).toBeOnTheScreen()
})

test('calls no zone Normal while the receiver is offline', async () => {
  await renderDashboard({ receiver: buildReceiver({ state: 'offline' }) })
  await screen.findByRole('heading', { name: 'Offline' })
  expect(screen.queryByText('Normal')).toBeNull()
})

test('does not render unchanged rows again when one of 2,000 zones changes', async () => {
  const zones = Array.from({ length: 2000 }, (_, index) =>
    buildZone({ number: index + 1, name: `Room ${index + 1}` })
  )
  const { api, emitEvent } = await renderDashboard({ zones })
  // A render creates new props for the row's view, so identical props mean that none ran.
  const getRowProps = () =>
    [1, 2, 3, 4, 6, 7].map((number) => screen.getByLabelText(new RegExp(`^Zone ${number} `)).props)
  await screen.findByText('Room 7')
  const previousProps = getRowProps()

  api.setHandler(DASHBOARD_ROUTE, buildDashboard({ zones: zones.with(4, { ...zones[4], state: 'fault' }) }))
  await emitEvent('receiver:state', {
    siteId: SITE.id,
    state: 'fault',
    lastHeartbeat: new Date().toISOString()
  })
  await screen.findByText('1 of 2000 zones')

  expect(getRowProps().filter((props, index) => props !== previousProps[index]).length).toBe(0)
})
