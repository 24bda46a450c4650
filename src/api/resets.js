import { useMutation, useQuery } from '@tanstack/react-query'

import { useRuntime } from '../services/context'
import { useHasExpired } from '../tools/useHasExpired'
import { applyResetCommand } from './cacheUpdates'
import { refetchLiveQueries } from './liveQueries'
import { queryKeys } from './queryKeys'

const RESET_TIMEOUT_MS = 30_000
export const RESET_POLL_INTERVAL_MS = 2000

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
      applyResetCommand(queryClient, data)
      // Counted from the response, so the app never reports a timeout while the command can still run.
      return { commandId: data.id, deadline: Date.now() + RESET_TIMEOUT_MS }
    },
    onSettled() {
      refetchLiveQueries(queryClient)
    }
  })

  const { commandId, deadline } = request.data ?? {}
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
    staleTime: RESET_POLL_INTERVAL_MS,
    refetchInterval: RESET_POLL_INTERVAL_MS
  })

  const hasTimedOut = useHasExpired(isResetUnfinished(command) ? deadline : null)
  return {
    request,
    command: hasTimedOut ? { ...command, state: 'failed', failureReason: 'timeout' } : command
  }
}
