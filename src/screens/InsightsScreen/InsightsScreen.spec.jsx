import { screen } from '@testing-library/react-native'

import { renderApp, SITE } from '../../../dev/testing'
import { buildInsights } from '../../../dev/testing/historyFixtures'

const INSIGHTS_ROUTE = 'GET /sites/{site_id}/insights'
const DATES = { from: '2026-03-01', to: '2026-03-14' }

async function renderInsights(overrides) {
  const app = await renderApp({
    route: ['Insights', { siteId: SITE.id, period: { preset: 'custom', ...DATES } }],
    handlers: { [INSIGHTS_ROUTE]: buildInsights(overrides) }
  })
  await screen.findByText('All alarms in this period')
  return app
}

test('requests the period that Alarm History showed', async () => {
  const { api } = await renderInsights()
  expect(api.getRequests(INSIGHTS_ROUTE)[0].query).toEqual(DATES)
})

test.each([
  [null, 'No data'],
  [0, '0 s'],
  [125, '2 min 5 s'],
  [4830, '1 h 20 min']
])('shows a median of %s seconds as %s', async (medianConfirmSec, expected) => {
  await renderInsights({ medianConfirmSec })
  expect(screen.getByLabelText(`Median time to confirm: ${expected}`)).toBeOnTheScreen()
})

test("shows a zone's share of the non-fire alarms", async () => {
  await renderInsights()
  expect(screen.getByText('65%')).toBeOnTheScreen()
})

test('describes the charts to a screen reader', async () => {
  await renderInsights()
  expect(screen.getByRole('img', { name: /by week\. Week of 8 Mar.*: 17$/ })).toBeOnTheScreen()
  expect(screen.getByRole('img', { name: 'Time of day. Hour from 12:00: 17' })).toBeOnTheScreen()
})

test('says when the period has no non-fire alarm', async () => {
  await renderInsights({ nonFireCount: 0, topZones: [] })
  expect(screen.getByText(/No alarm was confirmed as a non-fire/)).toBeOnTheScreen()
})
