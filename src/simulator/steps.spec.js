import {
  applyAction,
  getPanelState,
  getScenario,
  INITIAL_PROGRESS,
  listWrongSteps,
  NORMAL_PANEL,
  scoreRun
} from '.'

const lunchtimeAlarm = getScenario('lunchtime-alarm')

function applyActions(scenario, actions) {
  return actions.reduce((progress, action) => applyAction(scenario, progress, action), INITIAL_PROGRESS)
}

describe('applyAction', () => {
  it('advances on the correct action', () => {
    expect(applyActions(lunchtimeAlarm, ['zoneCheck']).stepIndex).toBe(1)
  })

  it.each(['silenceBuzzer', 'reset', 'call119'])('stays on the step after %s', (action) => {
    expect(applyActions(lunchtimeAlarm, [action]).stepIndex).toBe(0)
  })

  it.each([
    ['calling 119 on an unexplained fire signal', 'safe', 'lunchtime-alarm', 'call119'],
    ['checking a fault before silencing it', 'safe', 'ceiling-work', 'zoneCheck'],
    ['silencing before the zone check', 'wrong', 'lunchtime-alarm', 'silenceBuzzer'],
    ['an early reset', 'dangerous', 'lunchtime-alarm', 'reset'],
    ['a zone check while a call to 119 is due', 'dangerous', 'nobody-on-duty', 'zoneCheck']
  ])('marks %s as %s', (_description, expectedVerdict, scenarioId, action) => {
    const { attempts } = applyActions(getScenario(scenarioId), [action])

    expect(attempts).toEqual([{ stepIndex: 0, action, verdict: expectedVerdict }])
  })

  it('ignores actions after the last step', () => {
    const progress = applyActions(lunchtimeAlarm, ['zoneCheck', 'silenceBuzzer', 'reset'])

    expect(applyAction(lunchtimeAlarm, progress, 'reset')).toBe(progress)
  })
})

describe('scoreRun', () => {
  it('deducts nothing for a safe alternative', () => {
    const { attempts } = applyActions(lunchtimeAlarm, ['call119', 'zoneCheck', 'silenceBuzzer', 'reset'])

    expect(scoreRun(lunchtimeAlarm, attempts, 50)).toMatchObject({ correctSteps: 3, score: 100 })
  })

  it('counts a step with several mistakes once', () => {
    const actions = ['reset', 'silenceBuzzer', 'zoneCheck', 'silenceBuzzer', 'reset']
    const { attempts } = applyActions(lunchtimeAlarm, actions)

    expect(scoreRun(lunchtimeAlarm, attempts, 50)).toMatchObject({ correctSteps: 2, score: 67 })
  })
})

describe('listWrongSteps', () => {
  it('lists a repeated mistake once', () => {
    const { attempts } = applyActions(lunchtimeAlarm, ['silenceBuzzer', 'silenceBuzzer'])

    expect(listWrongSteps(attempts)).toEqual([
      { stepIndex: 0, wrongActions: ['silenceBuzzer'], isDangerous: false }
    ])
  })

  it('flags a step whose second mistake was dangerous', () => {
    const { attempts } = applyActions(lunchtimeAlarm, ['silenceBuzzer', 'reset'])

    expect(listWrongSteps(attempts)[0].isDangerous).toBe(true)
  })
})

describe('getPanelState', () => {
  it('returns to normal after a final reset', () => {
    const progress = applyActions(lunchtimeAlarm, ['zoneCheck', 'silenceBuzzer', 'reset'])

    expect(getPanelState(lunchtimeAlarm, progress)).toBe(NORMAL_PANEL)
  })

  it('keeps the fire lamp on after a final call to 119', () => {
    const scenario = getScenario('quiet-corridor')
    const progress = applyActions(scenario, ['zoneCheck', 'zoneCheck', 'call119'])

    expect(getPanelState(scenario, progress).lamps).toContain('fire')
  })
})
