import academyCallPoint from './academyCallPoint.json'
import ceilingWork from './ceilingWork.json'
import chargingBay from './chargingBay.json'
import duringMaintenance from './duringMaintenance.json'
import frequentAlarm from './frequentAlarm.json'
import justBeforeReset from './justBeforeReset.json'
import lunchtimeAlarm from './lunchtimeAlarm.json'
import nobodyOnDuty from './nobodyOnDuty.json'
import quietCorridor from './quietCorridor.json'
import runnerAtTheGate from './runnerAtTheGate.json'
import silentTransponder from './silentTransponder.json'
import verifyingLamp from './verifyingLamp.json'

/**
 * @typedef {{en: string, ko: string}} LocalizedText
 *
 * @typedef {object} Step
 * @property {LocalizedText} display Two lines of the text display.
 * @property {string[]} lamps Lit lamps: `fire` and members of `STATUS_LAMPS`.
 * @property {string[]} zones Lit members of `ZONE_WINDOWS`.
 * @property {boolean} isBuzzerOn
 * @property {LocalizedText} cue The situation on which the answer depends.
 * @property {string} correctAction The member of `ACTIONS` that advances the run.
 * @property {string} [safeAction] An alternative that neither advances the run nor costs points.
 * @property {LocalizedText} hint Shown after any other action; does not name the answer.
 * @property {LocalizedText} reason Shown only after the correct action.
 *
 * @typedef {object} Scenario
 * @property {string} id Stored with runs, so it never changes.
 * @property {1 | 2 | 3} difficulty
 * @property {string} icon
 * @property {'P' | 'R'} receiverType
 * @property {LocalizedText} title Does not reveal whether the fire is real.
 * @property {LocalizedText} briefing
 * @property {Step[]} steps
 */

/** @type {Scenario[]} In teaching order. */
export const SCENARIOS = [
  lunchtimeAlarm,
  quietCorridor,
  ceilingWork,
  runnerAtTheGate,
  academyCallPoint,
  verifyingLamp,
  nobodyOnDuty,
  silentTransponder,
  frequentAlarm,
  duringMaintenance,
  chargingBay,
  justBeforeReset
]

export function getScenario(scenarioId) {
  return SCENARIOS.find((scenario) => scenario.id === scenarioId)
}

/** Returns undefined after the last scenario. */
export function getNextScenario(scenario) {
  return SCENARIOS[SCENARIOS.indexOf(scenario) + 1]
}
