import { isOpenAlarm, isOpenFire, sortAlarmsByUrgency } from '../tools/alarms'
import { queryKeys } from './queryKeys'

// A partial update keeps the query's timestamp, because the rest of its data is no newer than before.
function patchQuery(queryClient, queryKey, updateData) {
  const state = queryClient.getQueryState(queryKey)
  if (state?.data) queryClient.setQueryData(queryKey, updateData, { updatedAt: state.dataUpdatedAt })
}

function patchSite(queryClient, siteId, getChanges) {
  patchQuery(queryClient, queryKeys.sites, (sites) =>
    sites.map((site) => (site.id === siteId ? { ...site, ...getChanges(site) } : site))
  )
}

function mergeOpenAlarms(openAlarms, alarm) {
  const otherAlarms = openAlarms.filter(({ id }) => id !== alarm.id)
  return isOpenAlarm(alarm) ? sortAlarmsByUrgency([alarm, ...otherAlarms]) : otherAlarms
}

export function applyAlarm(queryClient, alarm) {
  const countFires = (alarms) => alarms.filter(isOpenFire).length

  patchQuery(queryClient, queryKeys.alarm(alarm.id), (detail) => ({ ...detail, ...alarm }))
  patchQuery(queryClient, queryKeys.dashboard(alarm.siteId), (dashboard) => ({
    ...dashboard,
    openAlarms: mergeOpenAlarms(dashboard.openAlarms, alarm)
  }))
  patchSite(queryClient, alarm.siteId, (site) => {
    const openAlarms = mergeOpenAlarms(site.openAlarms, alarm)
    return {
      openAlarms,
      openFireCount: site.openFireCount + countFires(openAlarms) - countFires(site.openAlarms)
    }
  })
}

export function applyReceiverState(queryClient, { siteId, state, lastHeartbeat }) {
  patchQuery(queryClient, queryKeys.dashboard(siteId), (dashboard) => ({
    ...dashboard,
    receiver: { ...dashboard.receiver, state, lastHeartbeat }
  }))
  patchSite(queryClient, siteId, () => ({ receiverState: state, lastHeartbeat }))
}

const RESET_STATE_ORDER = { pending: 0, sent: 1, succeeded: 2, failed: 2 }

/** Stores `command` unless a later state is cached: a socket event can overtake an HTTP response. */
export function applyResetCommand(queryClient, command) {
  return queryClient.setQueryData(queryKeys.reset(command.id), (cached) =>
    cached && RESET_STATE_ORDER[cached.state] > RESET_STATE_ORDER[command.state] ? cached : command
  )
}

/** Removes the unobserved queries of every site that isn't in `sites`. */
export function removeOtherSites(queryClient, sites) {
  const siteIds = new Set(sites.map((site) => site.id))
  queryClient.removeQueries({
    type: 'inactive',
    predicate: ({ queryKey, state }) => {
      const siteId = queryKey[0] === 'site' ? queryKey[1] : state.data?.siteId
      return Boolean(siteId) && !siteIds.has(siteId)
    }
  })
}
