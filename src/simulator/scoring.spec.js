import { calculateScore, isBetterRun } from './scoring'

describe('calculateScore', () => {
  it.each([
    [3, 3, 50, 100],
    [3, 3, 60, 100],
    [3, 3, 69, 100],
    [3, 3, 70, 98],
    [3, 3, 80, 96],
    [2, 3, 74, 65],
    [1, 3, 10, 33],
    [1, 5, 600, 0]
  ])('scores %i of %i steps in %i s as %i', (correctSteps, totalSteps, durationSec, expectedScore) => {
    expect(calculateScore({ correctSteps, totalSteps, durationSec })).toBe(expectedScore)
  })
})

describe('isBetterRun', () => {
  const bestRun = { score: 67, durationSec: 30 }

  it.each([
    ['a higher score in a longer time', true, { score: 98, durationSec: 70 }],
    ['a lower score in a shorter time', false, { score: 33, durationSec: 5 }],
    ['the same score in a shorter time', true, { score: 67, durationSec: 29 }],
    ['an equal run', false, bestRun]
  ])('for %s returns %s', (_description, expected, run) => {
    expect(isBetterRun(run, bestRun)).toBe(expected)
  })

  it('accepts a first run with a score of 0', () => {
    expect(isBetterRun({ score: 0, durationSec: 90 }, undefined)).toBe(true)
  })
})
