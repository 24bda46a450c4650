import { fireEvent, screen } from '@testing-library/react-native'

import {
  advanceTime,
  buildAlarm,
  buildZone,
  CONFIRMED,
  createErrorResponse,
  renderAlarm,
  setAppState
} from '../../../../dev/testing'

const RESET_ROUTE = 'POST /receivers/{receiver_id}/reset'
const COMMAND = { id: 'command-1', siteId: 'site-1', alarmEventId: 'alarm-1', state: 'pending' }

jest.useFakeTimers()

async function openSheet({ alarm, handlers } = {}) {
  const app = await renderAlarm({
    alarm: { ...CONFIRMED, ...alarm },
    handlers: { [RESET_ROUTE]: COMMAND, 'GET /resets/{command_id}': COMMAND, ...handlers }
  })
  fireEvent.press(await screen.findByRole('button', { name: 'Reset receiver' }))
  await advanceTime(500)
  return { ...app, getResetRequests: () => app.api.getRequests(RESET_ROUTE) }
}

const getHoldButton = () => screen.getByRole('button', { name: 'Hold for 2 seconds to reset' })

async function holdButton(durationMs = 2100) {
  fireEvent(getHoldButton(), 'pressIn')
  await advanceTime(durationMs)
}

test('sends one reset, however long the button is held', async () => {
  const { getResetRequests } = await openSheet()
  await holdButton(10_000)
  expect(getResetRequests().map(({ body }) => body)).toEqual([
    { alarmEventId: 'alarm-1', fireExtinguished: false }
  ])
})

test('sends nothing for rapid taps, whose releases Pressable does not report', async () => {
  const { getResetRequests } = await openSheet()
  for (let tapIndex = 0; tapIndex < 20; tapIndex += 1) await holdButton(120)
  expect(getResetRequests()).toEqual([])
})

test('lets a screen reader start the reset from its actions', async () => {
  const { getResetRequests } = await openSheet()
  fireEvent(getHoldButton(), 'accessibilityAction', { nativeEvent: { actionName: 'startCountdown' } })
  await advanceTime(2100)
  expect(getResetRequests()).toHaveLength(1)
})

test.each([
  ['the button is released', () => fireEvent(getHoldButton(), 'pressOut')],
  ['the sheet is closed', () => fireEvent.press(screen.getByRole('button', { name: 'Cancel' }))],
  ['the app goes to the background', () => setAppState('background')],
  [
    'another fire opens',
    ({ serverState, emitEvent }) => {
      serverState.otherAlarms = [buildAlarm({ id: 'alarm-2', zone: buildZone({ number: 2 }) })]
      return emitEvent('alarm:new', serverState.otherAlarms[0])
    }
  ],
  [
    'the alarm is corrected to a real fire',
    ({ serverState, emitEvent }) =>
      emitEvent('alarm:update', Object.assign(serverState.alarm, { outcome: 'real_fire' }))
  ],
  [
    'the reset right is withdrawn',
    ({ serverState, emitEvent }) => {
      serverState.membership = { canReset: false }
      return emitEvent('membership:update', {})
    }
  ]
])('sends nothing when %s during the hold', async (description, interruptHold) => {
  const app = await openSheet()
  await holdButton(1800)
  await interruptHold(app)
  await advanceTime(50)
  await advanceTime(5000)
  expect(app.getResetRequests()).toEqual([])
})

test('keeps a state that the socket delivered before the HTTP response', async () => {
  let sendResponse
  const { emitEvent } = await openSheet({
    handlers: { [RESET_ROUTE]: () => new Promise((resolve) => (sendResponse = resolve)) }
  })
  await holdButton()
  await emitEvent('reset:state', { ...COMMAND, state: 'sent' })
  sendResponse(COMMAND)
  await advanceTime(100)
  expect(screen.getByLabelText('Reset: Sent')).toBeOnTheScreen()
})

test('marks the reset as failed after 30 s, also while the phone is offline', async () => {
  const { setOffline } = await openSheet()
  await holdButton()
  await setOffline(true)
  await advanceTime(30_100)
  expect(screen.getByText(/didn't answer within 30 seconds/)).toBeOnTheScreen()
})

test('needs a new hold after Retry', async () => {
  const { getResetRequests } = await openSheet()
  await holdButton()
  await advanceTime(30_100)
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }))
  await advanceTime(5000)
  expect(getResetRequests()).toHaveLength(1)
})

test('does not send a failed request again on reconnect', async () => {
  const { api, setOffline, getResetRequests } = await openSheet()
  api.isOffline = true
  await holdButton()
  await setOffline(false)
  await advanceTime(60_000)
  expect(getResetRequests()).toEqual([])
})

test('words a refusal from the server', async () => {
  await openSheet({ handlers: { [RESET_ROUTE]: createErrorResponse(409, 'reset_pending') } })
  await holdButton()
  expect(screen.getByText(/A reset is already in progress/)).toBeOnTheScreen()
})

test('links a refusal to the fire alarm that nobody has checked', async () => {
  const refusal = createErrorResponse(409, 'unconfirmed_fire_alarm', { alarmId: 'alarm-2' })
  const { api } = await openSheet({ handlers: { [RESET_ROUTE]: refusal } })
  await holdButton()
  fireEvent.press(screen.getByRole('button', { name: /Another fire alarm/ }))
  await advanceTime(100)
  expect(api.getRequests('GET /alarms/{alarm_id}').map(({ pathname }) => pathname)).toContain(
    '/alarms/alarm-2'
  )
})

describe('after a real fire', () => {
  test('locks the hold until the user states that the fire is out', async () => {
    await openSheet({ alarm: { outcome: 'real_fire' } })
    expect(getHoldButton()).toBeDisabled()
  })

  test('sends that statement', async () => {
    const { getResetRequests } = await openSheet({ alarm: { outcome: 'real_fire' } })
    fireEvent.press(screen.getByRole('checkbox', { name: /The fire is out/ }))
    await holdButton()
    expect(getResetRequests()[0].body.fireExtinguished).toBe(true)
  })
})
