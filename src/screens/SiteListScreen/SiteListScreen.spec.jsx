import { fireEvent, screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'

import { buildAlarm, buildPage, buildSiteSummary, createErrorResponse, renderApp } from '../../../dev/testing'

const renderSites = (sites) => renderApp({ handlers: { 'GET /sites': buildPage(sites) } })

test('sorts sites by urgency', async () => {
  await renderSites([
    buildSiteSummary({ id: 'a', name: 'Site A' }),
    buildSiteSummary({ id: 'b', name: 'Site B', receiverState: 'fault' }),
    buildSiteSummary({ id: 'c', name: 'Site C', receiverState: 'offline' }),
    buildSiteSummary({ name: 'Site D', openAlarms: [buildAlarm()] })
  ])
  const names = (await screen.findAllByText(/^Site [A-D]$/)).map((element) => element.props.children)
  expect(names).toEqual(['Site D', 'Site C', 'Site B', 'Site A'])
})

test('shows both an open fire and an offline receiver', async () => {
  await renderSites([buildSiteSummary({ receiverState: 'offline', openAlarms: [buildAlarm()] })])
  expect(await screen.findByRole('button', { name: 'Hanbit Tower, Fire, Offline' })).toBeOnTheScreen()
})

test('loads the sites on Retry after a server error', async () => {
  const { api } = await renderApp({
    handlers: { 'GET /sites': createErrorResponse(503, 'database_unavailable') }
  })
  const retryButton = await screen.findByRole('button', { name: 'Retry', disabled: false })
  api.setHandler('GET /sites', buildPage([buildSiteSummary()]))
  fireEvent.press(retryButton)
  expect(await screen.findByText('Hanbit Tower')).toBeOnTheScreen()
})

test('says that it is offline when nothing is cached', async () => {
  await renderApp({ isOffline: true })
  expect(await screen.findByText("You're offline")).toBeOnTheScreen()
})

test('shows a fire as a banner on another tab', async () => {
  await renderSites([buildSiteSummary({ openAlarms: [buildAlarm()] })])
  fireEvent.press(screen.getByRole('tab', { name: 'More' }))
  expect(await screen.findByLabelText('Fire alarm at Hanbit Tower, B1 · Electrical room')).toBeOnTheScreen()
})

test('announces a fire to screen readers', async () => {
  AccessibilityInfo.announceForAccessibility.mockClear()
  await renderSites([buildSiteSummary({ openAlarms: [buildAlarm()] })])
  await screen.findByText('Hanbit Tower')
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    ['Fire alarm at Hanbit Tower, B1 · Electrical room']
  ])
})

test('shows the fire banner for a fault that was confirmed as a real fire', async () => {
  const fault = buildAlarm({ type: 'fault', status: 'confirmed', outcome: 'real_fire' })
  await renderSites([buildSiteSummary({ receiverState: 'fault', openAlarms: [fault] })])
  expect(await screen.findByLabelText(/^Fire alarm at Hanbit Tower/)).toBeOnTheScreen()
})
