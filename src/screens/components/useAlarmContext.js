import { useAlarm } from '../../api/alarms'
import { useDashboard, useSites } from '../../api/sites'

function buildNotifiedAlarm({ type, data }) {
  const { alarmId, siteId, siteName, addressText, zoneNumber, zoneName, floor, x, y, occurredAt } = data
  return {
    id: alarmId,
    siteId,
    site: { id: siteId, name: siteName, addressText },
    zone: { number: zoneNumber, name: zoneName, floor, x, y },
    type,
    status: 'active',
    occurredAt
  }
}

/** What the phone knows of an alarm without its own request, and when it learnt that. */
function findKnownAlarm(sitesQuery, { alarmId, summary, notification }) {
  const listedAlarm = sitesQuery.data?.flatMap((site) => site.openAlarms).find(({ id }) => id === alarmId)
  if (listedAlarm) return { alarm: listedAlarm, updatedAt: sitesQuery.dataUpdatedAt, isListed: true }

  const alarm = summary ?? (notification && buildNotifiedAlarm(notification))
  return alarm && { alarm, updatedAt: Date.parse(alarm.closedAt ?? alarm.occurredAt) }
}

/**
 * Loads an alarm with its receiver, the user's membership and the site's other open alarms. Until
 * the alarm's request returns, `alarmQuery.data` is built from the cache, from the `summary` of a
 * list or from the payload of a tapped `notification`.
 *
 * @param {{ alarmId: string, summary?: object, notification?: object }} routeParams
 */
export function useAlarmContext(routeParams) {
  const fetchedQuery = useAlarm(routeParams.alarmId)
  const sitesQuery = useSites({ refetchOnMount: false })
  const known = findKnownAlarm(sitesQuery, routeParams)

  const siteId = (fetchedQuery.data ?? known?.alarm)?.siteId
  const listedSite = sitesQuery.data?.find(({ id }) => id === siteId)
  const dashboard = useDashboard(siteId).data

  function buildAlarmQuery() {
    if (!known) return fetchedQuery
    if (fetchedQuery.data) {
      // The site list can hold a correction that was made while this alarm's query was inactive.
      const isListNewer = known.isListed && known.updatedAt > fetchedQuery.dataUpdatedAt
      return isListNewer ? { ...fetchedQuery, data: { ...fetchedQuery.data, ...known.alarm } } : fetchedQuery
    }
    const floorPlan = dashboard?.site.floorPlans.find(({ floor }) => floor === known.alarm.zone.floor)
    const site = listedSite ?? known.alarm.site ?? { id: siteId }
    return {
      ...fetchedQuery,
      data: { ...known.alarm, site, floorPlan, checkingMembers: [] },
      dataUpdatedAt: known.updatedAt
    }
  }

  return {
    alarmQuery: buildAlarmQuery(),
    membership: listedSite?.membership,
    receiver: dashboard?.receiver,
    otherAlarms: ((dashboard ?? listedSite)?.openAlarms ?? []).filter(({ id }) => id !== routeParams.alarmId)
  }
}
