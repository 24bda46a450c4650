import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { buildAlarm, buildPage, buildZone, createErrorResponse, renderApp, SITE } from '../../../dev/testing'
import { buildInsights } from '../../../dev/testing/historyFixtures'

const INSIGHTS_ROUTE = 'GET /sites/{site_id}/insights'
const SERVER_ERROR = createErrorResponse(500, 'internal_error')

function buildPastAlarm(name, occurredAt = '2027-01-07T12:00:00+09:00') {
  return buildAlarm({ id: name, zone: buildZone({ name }), status: 'reset', occurredAt })
}

const FIRST_PAGE = { items: [buildPastAlarm('Parking')], nextCursor: 'cursor-1' }
const LAST_PAGE = buildPage([buildPastAlarm('Storage')])

function renderHistory(alarmsHandler = LAST_PAGE, handlers = {}) {
  return renderApp({
    route: ['AlarmHistory', { siteId: SITE.id }],
    handlers: { 'GET /alarms': alarmsHandler, [INSIGHTS_ROUTE]: buildInsights(), ...handlers }
  })
}

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }))

async function chooseFilter(chipName, choiceName) {
  await pressButton(chipName)
  fireEvent.press(await screen.findByRole('radio', { name: choiceName }))
}

function expectLastQuery(api, filters) {
  return waitFor(() =>
    expect(api.getRequests('GET /alarms').at(-1).query).toEqual({ siteId: SITE.id, ...filters })
  )
}

// 00:30 in Seoul is still the previous day in UTC.
beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-01-09T00:30:00+09:00'), advanceTimers: true })
})
afterAll(() => jest.useRealTimers())

describe('list', () => {
  test('shows the empty state', async () => {
    await renderHistory(buildPage([]))
    expect(await screen.findByText('No alarms recorded.')).toBeOnTheScreen()
  })

  test("groups alarms by day in the site's time zone", async () => {
    const times = ['2027-01-09T00:10', '2027-01-08T23:50', '2027-01-08T08:59']
    await renderHistory(buildPage(times.map((time) => buildPastAlarm(time, `${time}:00+09:00`))))
    await screen.findByText('Today')
    expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual([
      'Alarm History',
      'Today',
      'Yesterday'
    ])
  })

  test('appends the next page at the end of the list', async () => {
    await renderHistory(({ query }) => (query.cursor === 'cursor-1' ? LAST_PAGE : FIRST_PAGE))
    expect(await screen.findByText('B1 · Storage')).toBeOnTheScreen()
    expect(screen.getByText('B1 · Parking')).toBeOnTheScreen()
  })

  test('retries a page that failed', async () => {
    const { api } = await renderHistory(({ query }) => (query.cursor ? SERVER_ERROR : FIRST_PAGE))
    await screen.findByText(/Couldn't load older alarms/)
    api.setHandler('GET /alarms', LAST_PAGE)
    await pressButton(/Couldn't load older alarms/)
    expect(await screen.findByText('B1 · Storage')).toBeOnTheScreen()
  })

  test('shows a new alarm without a refresh', async () => {
    const { api, emitEvent } = await renderHistory()
    await screen.findByText('B1 · Storage')
    const fault = buildAlarm({ type: 'fault' })
    api.setHandler('GET /alarms', buildPage([fault]))
    await emitEvent('alarm:update', fault)
    expect(await screen.findByText('B1 · Electrical room')).toBeOnTheScreen()
  })

  test('keeps the alarms and gives their age while offline', async () => {
    const { setOffline } = await renderHistory()
    await screen.findByText('B1 · Storage')
    await setOffline(true)
    expect(await screen.findByText(/Offline, data from/)).toBeOnTheScreen()
    expect(screen.getByText('B1 · Storage')).toBeOnTheScreen()
  })

  test('names the zone that causes most non-fire alarms', async () => {
    await renderHistory()
    expect(await screen.findByText('11 came from 4F · Kitchen')).toBeOnTheScreen()
  })

  test('shows the alarms when the insights fail', async () => {
    await renderHistory(LAST_PAGE, { [INSIGHTS_ROUTE]: SERVER_ERROR })
    expect(await screen.findByText('B1 · Storage')).toBeOnTheScreen()
  })
})

describe('filters', () => {
  test('combines type, status and period', async () => {
    const { api } = await renderHistory()
    await chooseFilter('Type: All types', 'Detector fault')
    await chooseFilter('Status: Any status', 'Cleared')
    await chooseFilter('Period: Any date', 'Last 7 days')
    await expectLastQuery(api, { type: 'fault', status: 'cleared', from: '2027-01-03' })
  })

  test.each([
    ['sends the chosen dates', /^From:/, { from: '2027-01-05', to: '2027-01-09' }],
    ['moves the start date when the end date is before it', /^To:/, { from: '2027-01-05', to: '2027-01-05' }]
  ])('%s', async (_, fieldName, expectedDates) => {
    const { api } = await renderHistory()
    await chooseFilter('Period: Any date', 'Choose dates')
    await pressButton(fieldName)
    await pressButton('2027-01-05')
    await pressButton('Apply')
    await expectLastQuery(api, expectedDates)
  })

  test('clears filters that match nothing', async () => {
    await renderHistory(({ query }) => (query.status ? buildPage([]) : LAST_PAGE))
    await chooseFilter('Status: Any status', 'Active')
    await pressButton('Clear filters')
    expect(await screen.findByText('B1 · Storage')).toBeOnTheScreen()
  })
})

describe('export', () => {
  test('shares the filtered history in the language of the app', async () => {
    const { services } = await renderHistory()
    await chooseFilter('Type: All types', 'Fire alarm')
    await pressButton('Export as a spreadsheet')
    await waitFor(() =>
      expect(services.sharing.shareDownload).toHaveBeenCalledWith(
        expect.objectContaining({
          url: 'https://api.test/sites/site-1/alarm-export?type=fire&language=en',
          headers: { Authorization: 'Bearer token-1' },
          fileName: 'Hanbit Tower alarm history 2027-01-09.xlsx'
        })
      )
    )
  })

  test.each([
    [422, /Choose a shorter period/],
    [undefined, /Couldn't export/]
  ])('explains a failure with status %s', async (status, message) => {
    const { services } = await renderHistory()
    services.sharing.shareDownload.mockRejectedValue(Object.assign(new Error('Download failed.'), { status }))
    await pressButton('Export as a spreadsheet')
    expect(await screen.findByText(message)).toBeOnTheScreen()
  })
})
