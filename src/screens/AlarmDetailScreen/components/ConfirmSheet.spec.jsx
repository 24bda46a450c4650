import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { CONFIRMED, createErrorResponse, renderAlarm } from '../../../../dev/testing'

const CONFIRM_ROUTE = 'POST /alarms/{alarm_id}/confirm'
const CORRECTION_ROUTE = 'POST /alarms/{alarm_id}/correction'

async function openSheet(options) {
  const app = await renderAlarm(options)
  app.api.setHandler(CONFIRM_ROUTE, ({ body }) => Object.assign(app.serverState.alarm, CONFIRMED, body))
  fireEvent.press(await screen.findByRole('button', { name: 'Confirm' }))
  await screen.findByText('What did you find?')
  return app
}

function submitAnswer({ outcome, note = '' }) {
  if (outcome) fireEvent.press(screen.getByRole('radio', { name: outcome }))
  fireEvent.changeText(screen.getByLabelText('Note (optional)'), note)
  fireEvent.press(screen.getAllByRole('button', { name: 'Confirm' })[0])
}

function confirmAsColleague({ api, serverState }) {
  Object.assign(serverState.alarm, CONFIRMED, { confirmedByName: 'Lee Seoyeon' })
  api.setHandler(
    CONFIRM_ROUTE,
    createErrorResponse(409, 'already_confirmed', { confirmedByName: 'Lee Seoyeon' })
  )
}

test('requires an outcome', async () => {
  await openSheet()
  submitAnswer({})
  expect(await screen.findByText('Choose what you found.')).toBeOnTheScreen()
})

test('sends the note trimmed and in NFC', async () => {
  const { api } = await openSheet()
  submitAnswer({ outcome: /Non-fire: other/, note: ' 누수 '.normalize('NFD') })
  await screen.findByText(/Confirmed by Kim Minjun/)
  expect(api.getRequests(CONFIRM_ROUTE)[0].body).toEqual({ outcome: 'nonfire_other', note: '누수' })
})

test('refuses a note of 501 characters', async () => {
  await openSheet()
  submitAnswer({ outcome: /Real fire/, note: '가'.repeat(501) })
  expect(await screen.findByText('Shorten this to 500 characters.')).toBeOnTheScreen()
})

test('keeps the note after a failed request', async () => {
  const { api } = await openSheet()
  api.setHandler(CONFIRM_ROUTE, createErrorResponse(503, 'database_unavailable'))
  submitAnswer({ outcome: /Real fire/, note: 'Smoke at the door' })
  await screen.findByText(/Something went wrong/)
  expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Smoke at the door')
})

test('accepts a confirmation of a cleared alarm', async () => {
  await openSheet({ alarm: { status: 'cleared', closedAt: new Date().toISOString() } })
  submitAnswer({ outcome: /Non-fire: other/ })
  expect(await screen.findByText(/Confirmed by Kim Minjun/)).toBeOnTheScreen()
})

test('tells a late confirmer who was first', async () => {
  confirmAsColleague(await openSheet())
  submitAnswer({ outcome: /Non-fire: other/ })
  expect(await screen.findByText('Already confirmed by Lee Seoyeon')).toBeOnTheScreen()
})

test('lets a late "Real fire" overrule a non-fire, with its note', async () => {
  const app = await openSheet()
  confirmAsColleague(app)
  app.api.setHandler(CORRECTION_ROUTE, () => Object.assign(app.serverState.alarm, { outcome: 'real_fire' }))
  submitAnswer({ outcome: /Real fire/, note: 'Flames' })
  const getCorrectionButtons = () => screen.getAllByRole('button', { name: 'Change to Real fire' })
  await waitFor(() => expect(getCorrectionButtons()).toHaveLength(2))
  fireEvent.press(getCorrectionButtons()[0])
  await waitFor(() => expect(app.api.getRequests(CORRECTION_ROUTE)[0].body).toEqual({ note: 'Flames' }))
})
