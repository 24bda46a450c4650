export const TARGET_DURATION_SEC = 60
export const MAX_SCORE = 100

const PENALTY_INTERVAL_SEC = 10
const PENALTY_POINTS = 2

export function calculateTimePenalty(durationSec) {
  const overtimeSec = Math.max(0, durationSec - TARGET_DURATION_SEC)
  return PENALTY_POINTS * Math.floor(overtimeSec / PENALTY_INTERVAL_SEC)
}

export function calculateScore({ correctSteps, totalSteps, durationSec }) {
  return Math.max(0, Math.round((MAX_SCORE * correctSteps) / totalSteps) - calculateTimePenalty(durationSec))
}

/** A safe alternative is not a mistake. */
export function isMistake({ verdict }) {
  return verdict === 'wrong' || verdict === 'dangerous'
}

/**
 * Lists the steps that were not right the first time.
 *
 * @param {import('./steps').Attempt[]} attempts
 * @returns {{stepIndex: number, wrongActions: string[], isDangerous: boolean}[]}
 */
export function listWrongSteps(attempts) {
  const mistakes = attempts.filter(isMistake)
  const stepIndexes = [...new Set(mistakes.map((mistake) => mistake.stepIndex))]

  return stepIndexes.map((stepIndex) => {
    const stepMistakes = mistakes.filter((mistake) => mistake.stepIndex === stepIndex)
    return {
      stepIndex,
      wrongActions: [...new Set(stepMistakes.map((mistake) => mistake.action))],
      isDangerous: stepMistakes.some((mistake) => mistake.verdict === 'dangerous')
    }
  })
}

/** Returns the scored fields of a finished run. */
export function scoreRun(scenario, attempts, durationSec) {
  const totalSteps = scenario.steps.length
  const counts = { durationSec, totalSteps, correctSteps: totalSteps - listWrongSteps(attempts).length }
  return { scenarioId: scenario.id, ...counts, score: calculateScore(counts) }
}

/** The higher score wins, then the shorter time. Any run beats an undefined `bestRun`. */
export function isBetterRun(run, bestRun) {
  if (!bestRun) return true
  return run.score === bestRun.score ? run.durationSec < bestRun.durationSec : run.score > bestRun.score
}

/** Formats a run's duration as `m:ss`. */
export function formatRunTime(durationSec) {
  return `${Math.floor(durationSec / 60)}:${String(durationSec % 60).padStart(2, '0')}`
}
