import { removeOtherSites } from './cacheUpdates'
import { createFloorPlanQuery } from './floorPlans'
import { createDashboardQuery, subscribeToFetchedSites } from './sites'

const PREFETCH_MAX_AGE_MS = 30 * 60 * 1000

/** Session task: stores every site's dashboard and floor plans before an alarm or an outage needs them. */
export function startSitePrefetch(runtime) {
  const { api, queryClient, services } = runtime
  const cachedPlanIds = new Set()
  let isStopped = false
  let isRunning = false

  async function prefetchSite(siteId) {
    const dashboardQuery = createDashboardQuery(api, siteId)
    await queryClient.prefetchQuery({ ...dashboardQuery, staleTime: PREFETCH_MAX_AGE_MS })

    for (const floorPlan of queryClient.getQueryData(dashboardQuery.queryKey)?.site.floorPlans ?? []) {
      if (isStopped || cachedPlanIds.has(floorPlan.id)) continue
      const planQuery = createFloorPlanQuery(services.fileCache, floorPlan)
      await queryClient.prefetchQuery(planQuery)
      if (queryClient.getQueryData(planQuery.queryKey)) cachedPlanIds.add(floorPlan.id)
    }
  }

  async function handleSites(sites) {
    removeOtherSites(queryClient, sites)
    if (isRunning) return
    isRunning = true
    for (const site of sites) {
      if (!isStopped) await prefetchSite(site.id)
    }
    isRunning = false
  }

  const unsubscribe = subscribeToFetchedSites(runtime, handleSites)
  return () => {
    isStopped = true
    unsubscribe()
  }
}
