import {
  buildAlarmDetail,
  buildDashboard,
  buildMembership,
  buildPage,
  buildReceiver,
  buildSiteSummary,
  USER
} from './fixtures'
import { renderApp } from './renderApp'

export const CONFIRMED = {
  status: 'confirmed',
  outcome: 'nonfire_fault',
  confirmedBy: USER.id,
  confirmedByName: USER.displayName,
  confirmedAt: '2027-01-08T18:18:00Z'
}

/** The handlers of a site whose alarm is `serverState.alarm`. A test changes `serverState` as the server would. */
function createAlarmHandlers(serverState) {
  function getOpenAlarms() {
    const alarms = [serverState.alarm, ...(serverState.otherAlarms ?? [])]
    return alarms.filter(({ status }) => status === 'active' || status === 'confirmed')
  }

  return {
    'GET /alarms/{alarm_id}': () => serverState.alarm,
    'GET /sites': () =>
      buildPage([
        buildSiteSummary({ openAlarms: getOpenAlarms(), membership: buildMembership(serverState.membership) })
      ]),
    'GET /sites/{site_id}/dashboard': () =>
      buildDashboard({
        openAlarms: getOpenAlarms(),
        receiver: buildReceiver({ state: 'fire', ...serverState.receiver })
      })
  }
}

/** Opens Alarm Detail. `alarm`, `membership` and `receiver` override the fixtures' fields. */
export async function renderAlarm({ alarm, otherAlarms, membership, receiver, handlers } = {}) {
  const serverState = { alarm: buildAlarmDetail(alarm), otherAlarms, membership, receiver }
  const app = await renderApp({
    route: ['AlarmDetail', { alarmId: serverState.alarm.id }],
    handlers: { ...createAlarmHandlers(serverState), ...handlers }
  })
  return { ...app, serverState }
}
