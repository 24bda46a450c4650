import { QueryObserver, useMutation, useQuery } from '@tanstack/react-query'

import { useRuntime } from '../services/context'
import { MONITORED_QUERY_OPTIONS } from './liveQueries'
import { queryKeys } from './queryKeys'

function createSitesQuery(api) {
  return {
    ...MONITORED_QUERY_OPTIONS,
    queryKey: queryKeys.sites,
    queryFn: async ({ signal }) => (await api.GET('/sites', { signal })).data.items
  }
}

export function createDashboardQuery(api, siteId) {
  return {
    ...MONITORED_QUERY_OPTIONS,
    queryKey: queryKeys.dashboard(siteId),
    queryFn: async ({ signal }) =>
      (await api.GET('/sites/{site_id}/dashboard', { params: { path: { site_id: siteId } }, signal })).data
  }
}

/**
 * Calls `listener(sites)` after each response of `GET /sites`, never with restored or patched data.
 * It keeps the query active while no screen is mounted. Returns the unsubscribe function.
 */
export function subscribeToFetchedSites({ api, queryClient }, listener) {
  const observer = new QueryObserver(queryClient, createSitesQuery(api))
  let lastUpdatedAt = observer.getCurrentResult().dataUpdatedAt
  return observer.subscribe(({ data, dataUpdatedAt }) => {
    if (!data || dataUpdatedAt === lastUpdatedAt) return
    lastUpdatedAt = dataUpdatedAt
    listener(data)
  })
}

export function useSites(options) {
  return useQuery({ ...createSitesQuery(useRuntime().api), ...options })
}

/** The site list's entry for `siteId`, or undefined while it is unknown. */
export function useSite(siteId) {
  return useSites({ refetchOnMount: false, select: (sites) => sites.find(({ id }) => id === siteId) }).data
}

export function useDashboard(siteId) {
  return useQuery({ ...createDashboardQuery(useRuntime().api, siteId), enabled: Boolean(siteId) })
}

export function useJoinSite() {
  const { api, queryClient } = useRuntime()
  return useMutation({
    mutationFn: async (code) => (await api.POST('/sites/join', { body: { code } })).data,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.sites })
  })
}
