import { waitForTimeout } from '../tools/timers'

const MIN_REFETCH_INTERVAL_MS = 250
const LIVE_QUERY_FILTER = { predicate: (query) => Boolean(query.meta?.isLive) }

/** Options of a query that shows a receiver's state. Polling covers what no event announces. */
export const MONITORED_QUERY_OPTIONS = { refetchInterval: 30_000, meta: { isLive: true, isPersisted: true } }

/** Refetches the queries marked `meta.isLive`, discarding responses that were requested earlier. */
export async function refetchLiveQueries(queryClient) {
  await queryClient.cancelQueries({ ...LIVE_QUERY_FILTER, type: 'active' })
  await queryClient.invalidateQueries(LIVE_QUERY_FILTER)
}

/** Returns a function that requests a refetch. A burst of calls shares one trailing refetch. */
export function createRefetchScheduler(queryClient) {
  let isRunning = false
  let isRequested = false

  return async function scheduleRefetch() {
    isRequested = true
    if (isRunning) return
    isRunning = true
    while (isRequested) {
      isRequested = false
      await Promise.all([refetchLiveQueries(queryClient), waitForTimeout(MIN_REFETCH_INTERVAL_MS)])
    }
    isRunning = false
  }
}
