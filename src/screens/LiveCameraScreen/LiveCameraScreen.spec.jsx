import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake'
import { act, fireEvent, screen } from '@testing-library/react-native'

import {
  buildAlarm,
  buildDashboard,
  buildReceiver,
  createErrorResponse,
  renderApp,
  SITE
} from '../../../dev/testing'
import { navigationRef } from '../../navigation/navigationRef'

const FEED_ROUTE = 'GET /cameras/{camera_id}'
const DASHBOARD_ROUTE = 'GET /sites/{site_id}/dashboard'
const NOT_LIVE = 'Not live · 03:12:40'

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-09T03:13:00+09:00') }))
afterAll(() => jest.useRealTimers())

function createFeedHandler(overrides) {
  let requestCount = 0
  return () => ({
    cameraId: 'camera-1',
    streamUrl: `https://api.test/player?token=${++requestCount}`,
    expiresInSec: 300,
    snapshotUrl: 'https://api.test/files/snapshot.jpg',
    snapshotAt: '2027-01-09T03:12:40+09:00',
    ...overrides
  })
}

async function renderCamera(handlers) {
  const app = await renderApp({
    route: ['LiveCamera', { siteId: SITE.id }],
    handlers: { [FEED_ROUTE]: createFeedHandler(), ...handlers }
  })
  await advanceTime(100)
  await advanceTime(100)
  return app
}

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs))
const getPlayers = () => screen.UNSAFE_queryAllByType('WebView')
const getPlayerUrls = () => getPlayers().map((player) => player.props.source.uri)
const querySnapshot = () => screen.queryByRole('img', { name: 'Last snapshot of the receiver' })
const sendFrame = () => act(() => getPlayers()[0].props.onMessage({ nativeEvent: { data: 'frame' } }))
const openAnotherScreen = () => act(async () => navigationRef.navigate('AddSite'))

test('marks the snapshot as not live until the first frame', async () => {
  await renderCamera()
  expect(screen.getByRole('status')).toHaveAccessibleName(NOT_LIVE)
  expect(querySnapshot()).toBeVisible()
})

test('stays live while frames arrive', async () => {
  await renderCamera()
  sendFrame()
  act(() => jest.advanceTimersByTime(2900))
  sendFrame()
  act(() => jest.advanceTimersByTime(2900))
  expect(screen.getByRole('status')).toHaveAccessibleName('Live')
  expect(querySnapshot()).toBeNull()
})

test('returns to the snapshot 3 s after the last frame', async () => {
  await renderCamera()
  sendFrame()
  act(() => jest.advanceTimersByTime(3000))
  expect(screen.getByRole('status')).toHaveAccessibleName(NOT_LIVE)
  expect(querySnapshot()).toBeVisible()
})

test('shows the date of a snapshot from another day', async () => {
  await renderCamera({ [FEED_ROUTE]: createFeedHandler({ snapshotAt: '2027-01-07T03:12:40+09:00' }) })
  expect(screen.getByText('Snapshot from 7 Jan, 03:12:40')).toBeVisible()
})

test('keeps the player while its URL is valid', async () => {
  await renderCamera()
  const urls = getPlayerUrls()
  await advanceTime(60_000)
  expect(getPlayerUrls()).toEqual(urls)
})

test('keeps the playing page on top until the renewed one has a frame', async () => {
  await renderCamera()
  sendFrame()
  const [firstUrl] = getPlayerUrls()

  await advanceTime(250_000)
  const [renewedUrl, topUrl] = getPlayerUrls()
  sendFrame()

  expect(topUrl).toBe(firstUrl)
  expect(getPlayerUrls()).toEqual([renewedUrl])
})

test.each(['onError', 'onHttpError', 'onContentProcessDidTerminate', 'onRenderProcessGone'])(
  'loads a new URL after %s',
  async (propName) => {
    await renderCamera()
    const [failedUrl] = getPlayerUrls()
    act(() => getPlayers()[0].props[propName]())
    await advanceTime(6000)
    expect(getPlayerUrls()).toEqual([expect.not.stringContaining(failedUrl)])
  }
)

test('stops the stream while another screen covers it', async () => {
  await renderCamera()
  await openAnotherScreen()
  expect(getPlayerUrls()).toEqual([])
})

test('keeps the screen awake until it is covered', async () => {
  jest.clearAllMocks()
  await renderCamera()
  expect(activateKeepAwake).toHaveBeenCalledTimes(1)
  await openAnotherScreen()
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1)
})

test('explains a site that has only snapshots', async () => {
  await renderCamera({ [FEED_ROUTE]: createFeedHandler({ streamUrl: null }) })
  expect(screen.getByText(/This site has no live video/)).toBeVisible()
})

test('says when the camera has sent no snapshot', async () => {
  await renderCamera({ [FEED_ROUTE]: createFeedHandler({ snapshotUrl: null, snapshotAt: null }) })
  expect(screen.getByText('No snapshot yet')).toBeVisible()
})

test('says when the snapshot fails to load', async () => {
  await renderCamera()
  fireEvent(querySnapshot(), 'error')
  expect(screen.getByText("Couldn't load the snapshot")).toBeVisible()
})

test('keeps the snapshot while offline', async () => {
  const { setOffline } = await renderCamera()
  await setOffline(true)
  await advanceTime(6000)
  expect(screen.getByText("Live video resumes when you're back online.")).toBeVisible()
  expect(querySnapshot()).toBeVisible()
})

test('lists the open alarms, to compare with the panel', async () => {
  await renderCamera({ [DASHBOARD_ROUTE]: buildDashboard({ openAlarms: [buildAlarm({ type: 'fault' })] }) })
  expect(screen.getByRole('button', { name: /Electrical room/ })).toBeVisible()
})

test('explains a site without a camera', async () => {
  await renderCamera({ [DASHBOARD_ROUTE]: buildDashboard({ receiver: buildReceiver({ cameraId: null }) }) })
  expect(screen.getByText('No camera at this site')).toBeVisible()
})

test('offers Retry when the feed fails to load', async () => {
  const { api } = await renderCamera({ [FEED_ROUTE]: createErrorResponse(500, 'internal_error') })
  api.setHandler(FEED_ROUTE, createFeedHandler())
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }))
  await advanceTime(100)
  expect(querySnapshot()).toBeVisible()
})
