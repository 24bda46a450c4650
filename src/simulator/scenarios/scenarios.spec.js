import { ACTIONS, applyAction, INITIAL_PROGRESS, isFinished, SCENARIOS, STATUS_LAMPS, ZONE_WINDOWS } from '..'

/** Tries every button on every step and returns the actions that advanced the run. */
function playScenario(scenario) {
  let progress = INITIAL_PROGRESS
  const acceptedActions = scenario.steps.flatMap(() => {
    const actions = ACTIONS.filter(
      (action) => applyAction(scenario, progress, action).stepIndex > progress.stepIndex
    )
    progress = applyAction(scenario, progress, actions[0])
    return actions
  })
  return { progress, acceptedActions }
}

it('bundles twelve scenarios with distinct ids', () => {
  expect(new Set(SCENARIOS.map((scenario) => scenario.id)).size).toBe(12)
})

it('gives every scenario a different answer sequence', () => {
  const sequences = SCENARIOS.map((scenario) => playScenario(scenario).acceptedActions.join())

  expect(new Set(sequences).size).toBe(SCENARIOS.length)
})

describe.each(SCENARIOS)('$id', (scenario) => {
  it('can be played to its end', () => {
    expect(isFinished(scenario, playScenario(scenario).progress)).toBe(true)
  })

  it('accepts no reset before a zone check', () => {
    const { acceptedActions } = playScenario(scenario)

    expect(acceptedActions.find((action) => action === 'reset' || action === 'zoneCheck')).not.toBe('reset')
  })

  it('asks to silence only a sounding buzzer', () => {
    expect(
      scenario.steps.filter((step) => step.correctAction === 'silenceBuzzer' && !step.isBuzzerOn)
    ).toEqual([])
  })

  it('lights only lamps and zone windows that the panel has', () => {
    for (const step of scenario.steps) {
      expect(['fire', ...STATUS_LAMPS]).toEqual(expect.arrayContaining(step.lamps))
      expect(ZONE_WINDOWS).toEqual(expect.arrayContaining(step.zones))
    }
  })

  it('has every text in English and Korean', () => {
    const stepTexts = scenario.steps.flatMap((step) => [step.display, step.cue, step.hint, step.reason])

    for (const text of [scenario.title, scenario.briefing, ...stepTexts]) {
      expect(text).toEqual({ en: expect.stringMatching(/^[^가-힣]+$/), ko: expect.stringMatching(/[가-힣]/) })
    }
  })
})
