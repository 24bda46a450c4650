import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query'

import { useRuntime } from '../services/context'
import {
  draftRemoved,
  inspectionDiscarded,
  inspectionQueued,
  progressChanged,
  selectQueue
} from '../store/inspections'
import { cacheInspection, evictInspection, inspectionKeys, listRecords } from './inspectionCache'
import { deleteInspection, updateInspection } from './inspectionRequests'

export function useInspections(siteId) {
  const { api } = useRuntime()
  return useInfiniteQuery({
    queryKey: inspectionKeys.list(siteId),
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await api.GET('/inspections', { params: { query: { siteId, cursor } }, signal })).data,
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    refetchOnReconnect: true,
    meta: { isPersisted: true }
  })
}

/** Starts from the list's copy of the record, so it also opens offline. */
export function useInspection({ siteId, id, enabled }) {
  const { api, queryClient } = useRuntime()
  const listState = queryClient.getQueryState(inspectionKeys.list(siteId))
  const params = { path: { inspection_id: id } }
  return useQuery({
    queryKey: inspectionKeys.detail(siteId, id),
    queryFn: async ({ signal }) => (await api.GET('/inspections/{inspection_id}', { params, signal })).data,
    initialData: () => listRecords(listState?.data).find((record) => record.id === id),
    initialDataUpdatedAt: listState?.dataUpdatedAt,
    refetchOnReconnect: true,
    enabled
  })
}

/** Queues a new or unsent record. Changes to a sent record go straight to the server. */
export function useSaveInspection() {
  const runtime = useRuntime()
  const { store, queryClient } = runtime

  async function saveToQueue(content) {
    store.dispatch(inspectionQueued(content))
    store.dispatch(draftRemoved(content.id))
    await runtime.flushStore().catch((cause) => {
      throw Object.assign(new Error('The inspection queue was not stored.', { cause }), {
        code: 'storage_failed'
      })
    })
  }

  async function saveToServer(content) {
    const setProgress = (progress) => store.dispatch(progressChanged({ id: content.id, progress }))
    const record = await updateInspection(runtime, content, setProgress).finally(() => setProgress(null))
    await cacheInspection(queryClient, record)
    store.dispatch(draftRemoved(content.id))
  }

  return useMutation({
    /** @param {import('../store/inspections').InspectionDraft} draft */
    mutationFn: ({ content, isNew }) =>
      isNew || content.id in selectQueue(store.getState()) ? saveToQueue(content) : saveToServer(content)
  })
}

/** Discards an unsent record, or deletes a sent one on the server. */
export function useDeleteInspection() {
  const runtime = useRuntime()
  const { store, queryClient } = runtime
  return useMutation({
    async mutationFn(id) {
      if (id in selectQueue(store.getState())) {
        store.dispatch(inspectionDiscarded(id))
      } else {
        await deleteInspection(runtime, id)
        evictInspection(queryClient, id)
      }
      store.dispatch(draftRemoved(id))
    }
  })
}
