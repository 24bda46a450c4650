import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import { QueryClient } from '@tanstack/react-query'
import { persistQueryClientRestore, persistQueryClientSubscribe } from '@tanstack/react-query-persist-client'

const CACHE_VERSION = '1'
const CACHE_RETENTION_MS = 21 * 24 * 60 * 60 * 1000

// Network mode "always" sends every request at once: a paused mutation would be a queued confirm or
// reset, and a paused query could never discover that the server is reachable again.
export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnReconnect: false, gcTime: Infinity },
      mutations: { networkMode: 'always', retry: false, gcTime: 0 }
    }
  })
}

function shouldDehydrateQuery({ meta, state }) {
  const isRecent = Date.now() - state.dataUpdatedAt < CACHE_RETENTION_MS
  return Boolean(meta?.isPersisted) && isRecent && state.error?.status !== 404
}

// A query whose last refetch failed is stored with its data and without the failure.
function serializeCache(cache) {
  const queries = cache.clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null }
  }))
  return JSON.stringify({ ...cache, clientState: { mutations: [], queries } })
}

/** Keeps the queries marked `meta.isPersisted` in `storage`, for display while offline. */
export function createCachePersistence(queryClient, storage) {
  const persister = createAsyncStoragePersister({ storage, key: 'queryCache', serialize: serializeCache })
  const options = { queryClient, persister, buster: CACHE_VERSION }

  return {
    restoreCache: () =>
      persistQueryClientRestore({ ...options, maxAge: CACHE_RETENTION_MS }).catch((error) =>
        console.warn('The query cache was unreadable and has been discarded.', error)
      ),
    startPersisting: () =>
      persistQueryClientSubscribe({ ...options, dehydrateOptions: { shouldDehydrateQuery } }),
    async clearCache() {
      queryClient.clear()
      await persister.removeClient()
    }
  }
}
