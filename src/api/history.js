import { useInfiniteQuery, useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'

import { useRuntime } from '../services/context'

const FILTERED_CACHE_TIME_MS = 5 * 60 * 1000

const buildHistoryKey = (siteId) => ['site', siteId, 'history']

/** Only the unfiltered view is stored for offline use, so that the stored cache stays small. */
function getCacheOptions(query) {
  return Object.values(query).some(Boolean)
    ? { gcTime: FILTERED_CACHE_TIME_MS, meta: { isLive: true } }
    : { meta: { isLive: true, isPersisted: true } }
}

// A refetch requests every cached page in turn, so a later visit starts again from the first.
function dropLaterPages(queryClient, siteId) {
  for (const { queryKey, state } of queryClient
    .getQueryCache()
    .findAll({ queryKey: buildHistoryKey(siteId) })) {
    if (!state.data) continue
    const data = { pages: state.data.pages.slice(0, 1), pageParams: state.data.pageParams.slice(0, 1) }
    queryClient.setQueryData(queryKey, data, { updatedAt: state.dataUpdatedAt })
  }
}

const flattenPages = ({ pages }) => pages.flatMap((page) => page.items)

/** @param {import('./schema').paths['/alarms']['get']['parameters']['query']} filters */
export function useAlarmHistory(siteId, filters) {
  const { api, queryClient } = useRuntime()
  useEffect(() => () => dropLaterPages(queryClient, siteId), [queryClient, siteId])

  return useInfiniteQuery({
    ...getCacheOptions(filters),
    queryKey: [...buildHistoryKey(siteId), filters],
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await api.GET('/alarms', { params: { query: { siteId, ...filters, cursor } }, signal })).data,
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages
  })
}

/** `dates` is `{ from, to }`. Without them the server summarises the last 12 weeks. */
export function useInsights(siteId, dates) {
  const { api } = useRuntime()
  const params = { path: { site_id: siteId }, query: dates }
  return useQuery({
    ...getCacheOptions(dates),
    queryKey: ['site', siteId, 'insights', dates],
    queryFn: async ({ signal }) => (await api.GET('/sites/{site_id}/insights', { params, signal })).data
  })
}
