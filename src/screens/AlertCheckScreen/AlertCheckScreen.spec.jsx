import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import {
  advanceTime,
  buildMembership,
  createErrorResponse,
  renderApp,
  setAppState
} from '../../../dev/testing'
import { buildSitesHandler } from '../../../dev/testing/notifications'
import { createNotificationServices } from '../../../dev/testing/notificationServices'

const TEST_HANDLERS = { 'POST /notifications/test': { notificationId: 'test-1' } }

function changeDeviceSettings({ notifier }, changes) {
  notifier.setState({ deviceSettings: { ...notifier.getState().deviceSettings, ...changes } })
}

function renderCheck({ deviceSettings, handlers, ...notifierState } = {}) {
  const services = createNotificationServices(notifierState)
  changeDeviceSettings(services, deviceSettings)
  return renderApp({ services, handlers, route: ['AlertCheck'] })
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }))
}

jest.useFakeTimers()

test('says that a phone with every setting in order is ready', async () => {
  await renderCheck()

  expect(await screen.findByText("Yes, it's ready")).toBeOnTheScreen()
})

describe.each([
  ['Allow notifications', { permissionStatus: 'denied' }, 'No, not yet', 'notifications'],
  ['Turn on the sound', { deviceSettings: { isSoundEnabled: false } }, 'No, not yet', 'fireChannel'],
  ['Open sound settings', { deviceSettings: { alarmVolume: 0.2 } }, 'It might not', 'volume'],
  [
    'Override Do Not Disturb',
    { deviceSettings: { canBypassDoNotDisturb: false } },
    'It might not',
    'fireChannel'
  ],
  [
    'Allow Critical Alerts',
    { platform: 'ios', deviceSettings: { canBypassDoNotDisturb: false } },
    'Not while it is locked',
    'notifications'
  ],
  ['Remove the restriction', { deviceSettings: { isBatteryUnrestricted: false } }, 'It might not', 'battery']
])('a phone that needs "%s"', (remedy, phone, expectedVerdict, expectedPage) => {
  test(`gets the verdict "${expectedVerdict}"`, async () => {
    await renderCheck(phone)

    expect(await screen.findByText(expectedVerdict)).toBeOnTheScreen()
  })

  test(`is led to the ${expectedPage} settings`, async () => {
    const { services } = await renderCheck(phone)

    await pressButton(remedy)

    await waitFor(() => expect(services.notifier.getState().openedSettingsPage).toBe(expectedPage))
  })
})

test('reads the settings again when the user returns to the app', async () => {
  const { services } = await renderCheck({ deviceSettings: { alarmVolume: 0 } })
  await screen.findByText('No, not yet')

  await setAppState('background')
  changeDeviceSettings(services, { alarmVolume: 1 })
  await setAppState('active')

  expect(await screen.findByText("Yes, it's ready")).toBeOnTheScreen()
})

test('tells an iPhone user that alerts need the app open', async () => {
  await renderCheck({ platform: 'ios' })

  expect(await screen.findByText('Alerts arrive only while the app is open')).toBeOnTheScreen()
})

test('names the muted sites', async () => {
  await renderCheck({
    handlers: buildSitesHandler({ membership: buildMembership({ notifyEnabled: false }) })
  })

  expect(await screen.findByText('Turned off: Hanbit Tower')).toBeOnTheScreen()
})

test('reports a socket that is down while requests still succeed', async () => {
  const { socket } = await renderCheck()

  socket.isOffline = true
  await act(async () => void socket.disconnect())

  expect(await screen.findByText('Not connected to the server')).toBeOnTheScreen()
})

test('a test alert passes once this phone has displayed it', async () => {
  const { emitEvent } = await renderCheck({ handlers: TEST_HANDLERS })
  await pressButton('Send a test alert')
  await screen.findByText(/Waiting for it/)

  await emitEvent('notification:new', { notificationId: 'test-1', type: 'test', data: {} })

  expect(await screen.findByText('The test alert reached this phone.')).toBeOnTheScreen()
})

test('a test alert that is sent and never arrives fails', async () => {
  await renderCheck({ handlers: TEST_HANDLERS })
  await pressButton('Send a test alert')
  await screen.findByText(/Waiting for it/)

  await advanceTime(21_000)

  expect(await screen.findByText(/didn't reach this phone/)).toBeOnTheScreen()
})

test('a refused test alert says why', async () => {
  await renderCheck({ handlers: { 'POST /notifications/test': createErrorResponse(429, 'rate_limited') } })

  await pressButton('Send a test alert')

  expect(await screen.findByRole('alert')).toHaveTextContent(/Too many/)
})
