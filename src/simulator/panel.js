import { isFinished } from './steps'

export const STATUS_LAMPS = ['mains', 'callPoint', 'verify', 'switch', 'fault', 'valve', 'pump', 'release']
export const ZONE_WINDOWS = ['B2', 'B1', '1F', '2F', '3F', '4F', '5F', '6F', '7F', '8F', 'stairs', 'lift']

export const NORMAL_PANEL = {
  display: { en: 'NORMAL\nMONITORING', ko: '정상\n감시 중' },
  lamps: ['mains'],
  zones: [],
  isBuzzerOn: false
}

export function endsWithReset(scenario) {
  return scenario.steps.at(-1).correctAction === 'reset'
}

/**
 * Returns what the receiver shows. A final reset clears it; a final call leaves it in alarm.
 *
 * @returns {Pick<import('./scenarios').Step, 'display' | 'lamps' | 'zones' | 'isBuzzerOn'>}
 */
export function getPanelState(scenario, progress) {
  if (!isFinished(scenario, progress)) return scenario.steps[progress.stepIndex]
  return endsWithReset(scenario) ? NORMAL_PANEL : scenario.steps.at(-1)
}
