import NetInfo from '@react-native-community/netinfo'
import { act, screen } from '@testing-library/react-native'

import {
  advanceTime,
  buildAlarm,
  buildPage,
  buildSiteSummary,
  CONFIRMED,
  renderAlarm,
  renderApp,
  setAppState
} from '../../dev/testing'

jest.useFakeTimers()

const withholdResponse = () => new Promise(() => {})
const getSiteCard = (state) => screen.getByLabelText(new RegExp(`^Hanbit Tower, ${state}`))
const raiseFireSilently = (api) =>
  api.setHandler('GET /sites', buildPage([buildSiteSummary({ openAlarms: [buildAlarm()] })]))

async function renderLoadedApp() {
  const app = await renderApp()
  await advanceTime(3000)
  return app
}

beforeEach(() => jest.setSystemTime(new Date(2027, 0, 9, 3, 12)))

test('shows a fire from the socket without waiting for a request', async () => {
  const { api, emitEvent } = await renderLoadedApp()
  api.setHandler('GET /sites', withholdResponse)
  await emitEvent('alarm:new', buildAlarm())
  await advanceTime(100)
  expect(getSiteCard('Fire')).toBeOnTheScreen()
})

test('drops an event that it has already applied', async () => {
  const { api, emitEvent } = await renderLoadedApp()
  api.setHandler('GET /sites', withholdResponse)
  await emitEvent('alarm:new', { ...buildAlarm(), eventId: 'event-1' })
  await emitEvent('alarm:update', buildAlarm({ status: 'cleared' }))
  await emitEvent('alarm:new', { ...buildAlarm(), eventId: 'event-1' })
  await advanceTime(100)
  expect(getSiteCard('Normal')).toBeOnTheScreen()
})

test('shows a fire that was raised while the socket was disconnected', async () => {
  const { api, setOffline } = await renderLoadedApp()
  await setOffline(true)
  raiseFireSilently(api)
  await setOffline(false)
  await advanceTime(100)
  expect(getSiteCard('Fire')).toBeOnTheScreen()
})

test('shows on resume a fire that a dead socket never delivered', async () => {
  const { api } = await renderLoadedApp()
  await setAppState('background')
  raiseFireSilently(api)
  await setAppState('active')
  await advanceTime(100)
  expect(getSiteCard('Fire')).toBeOnTheScreen()
})

test('replaces the socket connection on resume', async () => {
  const { socket } = await renderLoadedApp()
  const handleConnect = jest.fn()
  socket.on('connect', handleConnect)
  await setAppState('background')
  await setAppState('active')
  expect(handleConnect).toHaveBeenCalledTimes(1)
})

test('polls for fires while a network blocks only the socket', async () => {
  const { api, socket } = await renderLoadedApp()
  socket.isOffline = true
  await act(async () => socket.disconnect())
  await advanceTime(100)
  raiseFireSilently(api)
  await advanceTime(5100)
  expect(getSiteCard('Fire')).toBeOnTheScreen()
})

test('is online when NetInfo says offline and the server answers', async () => {
  await renderLoadedApp()
  const [handleNetworkChange] = NetInfo.addEventListener.mock.lastCall
  await act(async () => handleNetworkChange({ type: 'wifi', isConnected: true }))
  await act(async () => handleNetworkChange({ type: 'none', isConnected: false }))
  await advanceTime(100)
  expect(getSiteCard('Normal')).toBeOnTheScreen()
})

test('stops showing Normal when the socket looks connected and requests hang', async () => {
  const { api } = await renderLoadedApp()
  api.setHandler('GET /sites', withholdResponse)
  await advanceTime(45_000)
  expect(getSiteCard('Was normal')).toBeOnTheScreen()
})

describe('after a cold start', () => {
  async function restartApp(startTime, options) {
    const { services } = await renderLoadedApp()
    jest.setSystemTime(startTime)
    await renderApp({ services, ...options })
    await advanceTime(100)
  }

  test('does not show a cached Normal as current while the first request is pending', async () => {
    await restartApp(new Date(2027, 0, 9, 9, 0), { handlers: { 'GET /sites': withholdResponse } })
    expect(getSiteCard('Was normal')).toBeOnTheScreen()
  })

  test("gives the time of today's cached data", async () => {
    await restartApp(new Date(2027, 0, 9, 9, 0), { isOffline: true })
    expect(screen.getByText('Offline, data from 03:12')).toBeOnTheScreen()
  })

  test('adds the date to older cached data', async () => {
    await restartApp(new Date(2027, 0, 10, 0, 30), { isOffline: true })
    expect(screen.getByText('Offline, data from 9 Jan, 03:12')).toBeOnTheScreen()
  })

  test('prefers a correction in the site list to the cached non-fire', async () => {
    const { services } = await renderAlarm({ alarm: CONFIRMED })
    await advanceTime(3000)
    const correctedAlarm = buildAlarm({ ...CONFIRMED, outcome: 'real_fire' })
    await renderApp({
      services,
      route: ['AlarmDetail', { alarmId: 'alarm-1' }],
      handlers: {
        'GET /sites': buildPage([buildSiteSummary({ openAlarms: [correctedAlarm] })]),
        'GET /alarms/{alarm_id}': withholdResponse
      }
    })
    expect(await screen.findByText('Real fire')).toBeOnTheScreen()
  })

  test('shows a cached alarm with its floor plan, also when its last refetch had failed', async () => {
    const { services, setOffline } = await renderAlarm()
    await advanceTime(3000)
    await setOffline(true)
    await advanceTime(3000)
    await renderApp({ services, isOffline: true, route: ['AlarmDetail', { alarmId: 'alarm-1' }] })
    expect(await screen.findByTestId('plan-pin-3')).toBeOnTheScreen()
  })
})
