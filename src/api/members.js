import { useMutation, useQuery } from '@tanstack/react-query'

import { useRuntime } from '../services/context'
import { refetchLiveQueries } from './liveQueries'
import { queryKeys } from './queryKeys'

export function useMembers(siteId) {
  const { api } = useRuntime()
  const params = { path: { site_id: siteId } }
  return useQuery({
    queryKey: queryKeys.members(siteId),
    queryFn: async ({ signal }) => (await api.GET('/sites/{site_id}/members', { params, signal })).data.items,
    meta: { isLive: true, isPersisted: true }
  })
}

export function useMemberChanges(siteId) {
  const { api } = useRuntime()
  const params = { path: { site_id: siteId } }
  return useQuery({
    queryKey: queryKeys.memberChanges(siteId),
    queryFn: async ({ signal }) =>
      (await api.GET('/sites/{site_id}/member-changes', { params, signal })).data.items,
    meta: { isLive: true, isPersisted: true }
  })
}

/** Mutation variables: `{ siteId, userId }` with `canReset` or `notifyEnabled`. */
export function useUpdateMember() {
  const { api, queryClient } = useRuntime()
  return useMutation({
    mutationFn: ({ siteId, userId, ...body }) =>
      api.PATCH('/sites/{site_id}/members/{user_id}', {
        params: { path: { site_id: siteId, user_id: userId } },
        body
      }),
    onSuccess: () => refetchLiveQueries(queryClient)
  })
}

/** `onRemoved` runs even when the removal has already unmounted the caller. */
export function useRemoveMember({ onRemoved } = {}) {
  const { api, queryClient } = useRuntime()
  return useMutation({
    mutationFn: ({ siteId, userId }) =>
      api.DELETE('/sites/{site_id}/members/{user_id}', {
        params: { path: { site_id: siteId, user_id: userId } }
      }),
    onSuccess() {
      onRemoved?.()
      refetchLiveQueries(queryClient)
    }
  })
}
