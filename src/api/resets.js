import { useMutation, useQuery } from '@tanstack/react-query'

import { useRuntime } from '../services/context'
import { useHasExpired } from '../tools/useHasExpired'
import { applyResetCommand } from './cacheUpdates'
import { refetchLiveQueries } from './liveQueries'
import { queryKeys } from './queryKeys'

const RESET_TIMEOUT_MS = 30_000
const POLL_INTERVAL_MS = 2000

export const isResetUnfinished = (command) => command?.state === 'pending' || command?.state === 'sent'

/**
 * Requests a reset for `alarm` and follows its command, which reads as failed after 30 s without a
 * result. The request is sent once: nothing queues or retries it.
 */
export function useReset(alarm) {
  const { api, queryClient } = useRuntime()

  const request = useMutation({
    async mutationFn({ fireExtinguished }) {
      const { data } = await api.POST('/receivers/{receiver_id}/reset', {
        params: { path: { receiver_id: alarm.receiverId } },
        body: { alarmEventId: alarm.id, fireExtinguished }
      })
      return applyResetCommand(queryClient, data)
    },
    onSettled() {
      refetchLiveQueries(queryClient)
    }
  })

  const commandId = request.data?.id
  const { data: command } = useQuery({
    queryKey: queryKeys.reset(commandId),
    async queryFn({ signal }) {
      const { data } = await api.GET('/resets/{command_id}', {
        params: { path: { command_id: commandId } },
        signal
      })
      return applyResetCommand(queryClient, data)
    },
    enabled: ({ state }) => isResetUnfinished(state.data),
    staleTime: POLL_INTERVAL_MS,
    refetchInterval: POLL_INTERVAL_MS
  })

  const hasTimedOut = useHasExpired(
    isResetUnfinished(command) ? request.submittedAt + RESET_TIMEOUT_MS : null
  )
  return {
    request,
    command: hasTimedOut ? { ...command, state: 'failed', failureReason: 'timeout' } : command
  }
}
