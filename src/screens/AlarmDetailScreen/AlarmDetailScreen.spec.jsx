import { fireEvent, screen } from '@testing-library/react-native'
import { Linking } from 'react-native'

import {
  buildAlarm,
  buildZone,
  CONFIRMED,
  createErrorResponse,
  renderAlarm,
  renderApp,
  SITE
} from '../../../dev/testing'

const PUMP_ROOM_FIRE = buildAlarm({ id: 'alarm-2', zone: buildZone({ number: 2, name: 'Pump room' }) })

test('places the pin at the coordinates of the zone', async () => {
  await renderAlarm()
  expect(await screen.findByTestId('plan-pin-3')).toHaveStyle({ left: '80%', top: '25%' })
})

test('shows the location without a pin when the zone has no coordinates', async () => {
  await renderAlarm({ alarm: { zone: buildZone({ x: null, y: null }) } })
  await screen.findByText("This zone isn't marked on a floor plan.")
  expect(screen.queryByTestId('plan-pin-3')).toBeNull()
})

test('names an unknown zone by its number', async () => {
  await renderAlarm({ alarm: { zone: buildZone({ number: 99, name: '', floor: '', x: null, y: null }) } })
  expect(await screen.findByRole('heading', { name: 'Zone 99' })).toBeOnTheScreen()
})

test('pins the other open alarms of the floor', async () => {
  await renderAlarm({ otherAlarms: [PUMP_ROOM_FIRE] })
  expect(await screen.findByTestId('plan-pin-2')).toBeOnTheScreen()
})

test('warns when several zones are in fire alarm', async () => {
  await renderAlarm({ otherAlarms: [PUMP_ROOM_FIRE] })
  expect(await screen.findByText('2 zones are in fire alarm')).toBeOnTheScreen()
})

test('warns when the zone alarms again after a reset', async () => {
  await renderAlarm({ alarm: { previousResetAt: '2027-01-08T18:05:00Z' } })
  expect(await screen.findByText('Alarmed again after the 03:05 reset')).toBeOnTheScreen()
})

test('shows the pin of a tapped notification before the alarm request returns', async () => {
  const data = {
    alarmId: 'alarm-1',
    siteId: SITE.id,
    siteName: SITE.name,
    addressText: SITE.addressText,
    zoneNumber: 3,
    zoneName: 'Electrical room',
    floor: 'B1',
    x: 0.8,
    y: 0.25,
    occurredAt: new Date().toISOString()
  }
  await renderApp({
    route: ['AlarmDetail', { alarmId: 'alarm-1', notification: { type: 'fire', data } }],
    handlers: { 'GET /alarms/{alarm_id}': () => new Promise(() => {}) }
  })
  expect(await screen.findByLabelText('Floor plan with a pin at B1 · Electrical room')).toBeOnTheScreen()
})

test('shares the site, address, location and time as text', async () => {
  const { services } = await renderAlarm({ alarm: { occurredAt: '2020-01-08T18:12:40Z' } })
  fireEvent.press(await screen.findByRole('button', { name: 'Share' }))
  expect(services.sharing.shareText).toHaveBeenCalledWith(
    `Fire alarm · Active · Hanbit Tower\n${SITE.addressText}\nB1 · Electrical room · Zone 3\n9 Jan 2020 · 03:12:40`
  )
})

test('hides an alarm once the server says that the user may not see it', async () => {
  const { api, emitEvent } = await renderAlarm()
  await screen.findByTestId('plan-pin-3')
  api.setHandler('GET /alarms/{alarm_id}', createErrorResponse(404, 'not_found'))
  await emitEvent('membership:update', { siteId: SITE.id, removed: true })
  expect(await screen.findByText('No longer available')).toBeOnTheScreen()
})

describe('while offline', () => {
  async function renderOffline(alarm) {
    const { setOffline } = await renderAlarm({ alarm })
    await screen.findByTestId('plan-pin-3')
    await setOffline(true)
    await screen.findByText(/Confirm and Reset need a connection/)
  }

  test('disables Confirm', async () => {
    await renderOffline()
    expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled()
  })

  test('disables Reset', async () => {
    await renderOffline(CONFIRMED)
    expect(screen.getByRole('button', { name: 'Reset receiver' })).toBeDisabled()
  })

  test('still calls 119', async () => {
    Linking.openURL.mockResolvedValue()
    await renderOffline()
    fireEvent.press(screen.getByRole('button', { name: 'Call 119' }))
    expect(Linking.openURL).toHaveBeenCalledWith('tel:119')
  })
})

test.each([
  [/hasn't enabled remote reset/, { receiver: { remoteResetEnabled: false } }],
  [/The receiver is offline/, { receiver: { state: 'offline' } }],
  [/Another fire alarm hasn't been checked/, { otherAlarms: [PUMP_ROOM_FIRE] }],
  [/already in progress/, { alarm: { ...CONFIRMED, latestReset: { state: 'sent' } } }]
])('disables Reset with the reason %s', async (reason, options) => {
  await renderAlarm({ alarm: CONFIRMED, ...options })
  await screen.findByText(reason)
  expect(screen.getByRole('button', { name: 'Reset receiver' })).toBeDisabled()
})
