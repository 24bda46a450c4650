import { screen } from '@testing-library/react-native'

import { buildPage, createErrorResponse, SITE } from '../../../dev/testing'
import { buildInspection, pressButton, renderInspections } from '../../../dev/testing/inspections'
import { getIsoDate } from '../../tools/dates'

const getToday = () => getIsoDate(Date.now(), SITE.timeZone)

test('shows the empty state', async () => {
  await renderInspections()
  expect(await screen.findByText('No inspections yet')).toBeOnTheScreen()
})

test('lists the performer, date, counts and sync state', async () => {
  await renderInspections({ records: [buildInspection()] })
  const name = /^Kim Minjun · Friday,? 14 March 2025 · 2 passed · 1 failed · Sent$/
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen()
})

test('says that this month has no record', async () => {
  await renderInspections({ records: [buildInspection()] })
  expect(await screen.findByText(/^No record for \w+ yet$/)).toBeOnTheScreen()
})

test('says that this month has a record', async () => {
  await renderInspections({ records: [buildInspection({ date: getToday() })] })
  expect(await screen.findByText(/is on record$/)).toBeOnTheScreen()
})

test('does not count an unsent record as filed', async () => {
  const { queueInspection, setOffline } = await renderInspections()
  await screen.findByText('No inspections yet')
  await setOffline(true)
  await queueInspection({ date: getToday() })
  expect(await screen.findByText(/record isn't sent yet$/)).toBeOnTheScreen()
})

test('omits the unsent records of another site', async () => {
  const { queueInspection } = await renderInspections({ isOffline: true })
  await queueInspection({ siteId: 'site-2' })
  expect(await screen.findByText("You're offline")).toBeOnTheScreen()
})

test('loads the next page at the end of the list', async () => {
  const listRecords = ({ query }) =>
    query.cursor === 'cursor-1'
      ? buildPage([buildInspection({ id: 'inspection-2', performerName: 'Lee Seoyeon' })])
      : { items: [buildInspection()], nextCursor: 'cursor-1' }
  await renderInspections({ handlers: { 'GET /inspections': listRecords } })
  expect(await screen.findByText('Lee Seoyeon')).toBeOnTheScreen()
})

test('retries after a failed load', async () => {
  const handlers = { 'GET /inspections': createErrorResponse(500, 'internal_error') }
  const { api } = await renderInspections({ handlers })
  await screen.findByText("Couldn't load this")
  api.setHandler('GET /inspections', buildPage([buildInspection()]))
  await pressButton('Retry')
  expect(await screen.findByText('Kim Minjun')).toBeOnTheScreen()
})

test("shares a month's report", async () => {
  const { services } = await renderInspections({ records: [buildInspection()] })
  await pressButton('Share the PDF for March 2025')
  await pressButton('Share')
  expect(services.sharing.shareDownload).toHaveBeenCalledWith({
    url: 'https://api.test/inspections/report?siteId=site-1&month=2025-03&language=en',
    headers: { Authorization: 'Bearer token-1' },
    fileName: 'Inspection Hanbit Tower 2025-03.pdf',
    mimeType: 'application/pdf'
  })
})

test("warns that a month's report lacks the unsent records", async () => {
  const { queueInspection } = await renderInspections({ isOffline: true })
  await queueInspection()
  await pressButton('Share the PDF for March 2025')
  expect(await screen.findByText(/1 record hasn't finished sending/)).toBeOnTheScreen()
})
