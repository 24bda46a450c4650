import { act, fireEvent, screen } from '@testing-library/react-native'
import { AccessibilityInfo, AppState, Linking } from 'react-native'
import { trigger as triggerHaptic } from 'react-native-haptic-feedback'

import { buildAlarm, buildPage, buildSiteSummary, renderApp } from '../../../dev/testing'
import { navigationRef } from '../../navigation/navigationRef'

// With reduced motion, advancing the clock doesn't compute every frame of the blinking lamps.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: () => true
}))

const CORRECT_KEYS = ['Zone check', 'Silence buzzer', 'Reset']

beforeEach(() => {
  jest.clearAllMocks()
  jest.useFakeTimers()
})

afterEach(() => {
  jest.useRealTimers()
})

async function pressButtons(...names) {
  for (const name of names) {
    await act(async () => fireEvent.press(screen.getByRole('button', { name })))
  }
}

/** Waits half a second, because the keys ignore the second half of a double tap on Start. */
async function pressStart() {
  await pressButtons('Start')
  await advanceSeconds(0.5)
}

async function startScenario({ scenarioId = 'lunchtime-alarm', handlers } = {}) {
  const app = await renderApp({ route: ['Simulator', { scenarioId }], handlers })
  await pressStart()
  return app
}

function advanceSeconds(seconds) {
  return act(() => jest.advanceTimersByTimeAsync(seconds * 1000))
}

function setAppState(state) {
  AppState.currentState = state
  return act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)))
}

function countBuzzerPulses() {
  return triggerHaptic.mock.calls.filter(([type]) => type === 'impactMedium').length
}

describe('a step', () => {
  test('shows its cue and its panel state', async () => {
    await startScenario()
    expect(screen.getByText(/One zone lights up/)).toBeOnTheScreen()
    expect(screen.getByLabelText(/Display: FIRE, 2F EAST.*buzzer is sounding/)).toBeOnTheScreen()
  })

  test('gives the hint and stays after a wrong action', async () => {
    await startScenario()
    await pressButtons('Silence buzzer')
    expect(screen.getByText(/You do not know the cause yet/)).toBeOnTheScreen()
    expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen()
  })

  test('gives the reason and advances after the correct action', async () => {
    await startScenario()
    await pressButtons('Zone check')
    expect(screen.getByText(/any cause is only a guess/)).toBeOnTheScreen()
    expect(screen.getByText('Step 2 of 3')).toBeOnTheScreen()
  })

  test('announces the hint to screen readers', async () => {
    await startScenario()
    await pressButtons('Reset')
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(/^Dangerous choice\. You do not know/)
    )
  })

  test('is not answered by a double tap on Start', async () => {
    await renderApp({ route: ['Simulator', { scenarioId: 'lunchtime-alarm' }] })
    await pressButtons('Start', 'Zone check')
    expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen()
  })

  test('is not answered by a double tap on the previous answer', async () => {
    await startScenario({ scenarioId: 'quiet-corridor' })
    await pressButtons('Zone check', 'Zone check')
    expect(screen.getByText('Step 2 of 3')).toBeOnTheScreen()
  })

  test('accepts the previous action again after a pause', async () => {
    await startScenario({ scenarioId: 'quiet-corridor' })
    await pressButtons('Zone check')
    await advanceSeconds(1)
    await pressButtons('Zone check')
    expect(screen.getByText('Step 3 of 3')).toBeOnTheScreen()
  })

  test('never opens the dialler for Call 119', async () => {
    await startScenario({ scenarioId: 'nobody-on-duty' })
    await pressButtons('Call 119')
    expect(screen.getByText('CALL 119: SIMULATED')).toBeOnTheScreen()
    expect(Linking.openURL).not.toHaveBeenCalled()
  })
})

describe('the timer', () => {
  test('does not count the briefing', async () => {
    await renderApp({ route: ['Simulator', { scenarioId: 'lunchtime-alarm' }] })
    await advanceSeconds(20)
    await pressButtons('Start')
    await advanceSeconds(5)
    expect(screen.getByRole('timer')).toHaveTextContent('0:05 / 1:00')
  })

  test('does not count time in the background', async () => {
    await startScenario()
    await advanceSeconds(5)
    await setAppState('background')
    await advanceSeconds(20)
    await setAppState('active')
    await advanceSeconds(2)
    expect(screen.getByRole('timer')).toHaveTextContent('0:07 / 1:00')
  })

  test('does not count time under another screen', async () => {
    await startScenario()
    await advanceSeconds(5)
    await act(async () => navigationRef.navigate('AddSite'))
    await advanceSeconds(20)
    await act(async () => navigationRef.goBack())
    expect(screen.getByRole('timer')).toHaveTextContent('0:05 / 1:00')
  })
})

describe('the buzzer', () => {
  test('vibrates until it is silenced', async () => {
    await startScenario()
    await advanceSeconds(3)
    await pressButtons('Zone check', 'Silence buzzer')
    await advanceSeconds(3)
    expect(countBuzzerPulses()).toBe(3)
  })

  test('does not vibrate while the banner shows a real fire', async () => {
    const sites = buildPage([buildSiteSummary({ openAlarms: [buildAlarm()] })])
    await startScenario({ handlers: { 'GET /sites': sites } })
    await screen.findByRole('button', { name: /Fire alarm at/ })
    await advanceSeconds(3)
    expect(countBuzzerPulses()).toBe(0)
  })
})

describe('the result', () => {
  test('deducts a wrong step and the time beyond the target', async () => {
    await startScenario()
    await advanceSeconds(74)
    await pressButtons('Silence buzzer', ...CORRECT_KEYS, 'See result')
    expect(screen.getByLabelText('Score 65 of 100')).toBeOnTheScreen()
    expect(screen.getByLabelText('Time, 1:14')).toBeOnTheScreen()
  })

  test('lists a wrong step with its reason', async () => {
    await startScenario()
    await pressButtons('Silence buzzer', ...CORRECT_KEYS, 'See result')
    expect(screen.getByLabelText('You chose Silence buzzer. The answer is Zone check.')).toBeOnTheScreen()
    expect(screen.getByText(/any cause is only a guess/)).toBeOnTheScreen()
  })

  test.each([
    ['Reset', 1],
    ['Silence buzzer', 0]
  ])('after an early %s flags %i dangerous steps', async (key, expectedCount) => {
    await startScenario()
    await pressButtons(key, ...CORRECT_KEYS, 'See result')
    expect(screen.queryAllByText('Dangerous')).toHaveLength(expectedCount)
  })

  test('names the best result after a worse second run', async () => {
    await startScenario()
    await pressButtons(...CORRECT_KEYS, 'See result', 'Try again')
    await pressStart()
    await pressButtons('Reset', ...CORRECT_KEYS, 'See result')
    expect(screen.getByText('Your best is 100, in 0:00')).toBeOnTheScreen()
  })

  test('leads to the next scenario', async () => {
    await startScenario()
    await pressButtons(...CORRECT_KEYS, 'See result', 'Next scenario')
    expect(screen.getByRole('heading', { name: 'A quiet corridor' })).toBeOnTheScreen()
  })
})

test('uploads a run on its last action, before the result is opened', async () => {
  const { api } = await startScenario()
  await advanceSeconds(50)
  await pressButtons(...CORRECT_KEYS)
  await advanceSeconds(1)
  expect(api.getRequests('POST /training/runs')[0].body.items).toMatchObject([
    { scenarioId: 'lunchtime-alarm', durationSec: 50, correctSteps: 3, totalSteps: 3, score: 100 }
  ])
})

test('asks before an unfinished run is closed', async () => {
  await startScenario()
  await pressButtons('Close')
  expect(await screen.findByText('Leave this scenario?')).toBeOnTheScreen()
})
