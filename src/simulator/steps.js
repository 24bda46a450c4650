export const ACTIONS = ['silenceBuzzer', 'reset', 'zoneCheck', 'call119']

/**
 * @typedef {'correct' | 'safe' | 'wrong' | 'dangerous'} Verdict
 * @typedef {{stepIndex: number, action: string, verdict: Verdict}} Attempt
 * @typedef {{stepIndex: number, attempts: Attempt[]}} Progress
 */

/** @type {Progress} */
export const INITIAL_PROGRESS = { stepIndex: 0, attempts: [] }

/** An early reset is dangerous, and so is any other action while a call to 119 is due. */
function getVerdict(step, action) {
  if (action === step.correctAction) return 'correct'
  if (action === step.safeAction) return 'safe'
  if (action === 'reset' || step.correctAction === 'call119') return 'dangerous'
  return 'wrong'
}

export function isFinished(scenario, progress) {
  return progress.stepIndex === scenario.steps.length
}

/**
 * The step reducer: records the attempt, and advances only on the step's `correctAction`.
 *
 * @param {import('./scenarios').Scenario} scenario
 * @param {Progress} progress
 * @param {string} action A member of `ACTIONS`.
 * @returns {Progress}
 */
export function applyAction(scenario, progress, action) {
  if (isFinished(scenario, progress)) return progress

  const { stepIndex, attempts } = progress
  const verdict = getVerdict(scenario.steps[stepIndex], action)
  return {
    stepIndex: verdict === 'correct' ? stepIndex + 1 : stepIndex,
    attempts: [...attempts, { stepIndex, action, verdict }]
  }
}
