import { useMutation, useQuery } from '@tanstack/react-query'

import { silenceAlarm } from '../notifications/cancelNotifications'
import { useRuntime } from '../services/context'
import { applyAlarm } from './cacheUpdates'
import { MONITORED_QUERY_OPTIONS, refetchLiveQueries } from './liveQueries'
import { queryKeys } from './queryKeys'
import { isResetUnfinished, RESET_POLL_INTERVAL_MS } from './resets'

const createAlarmParams = (alarmId) => ({ path: { alarm_id: alarmId } })

export function useAlarm(alarmId) {
  const { api } = useRuntime()
  return useQuery({
    ...MONITORED_QUERY_OPTIONS,
    refetchInterval: ({ state }) =>
      isResetUnfinished(state.data?.latestReset)
        ? RESET_POLL_INTERVAL_MS
        : MONITORED_QUERY_OPTIONS.refetchInterval,
    queryKey: queryKeys.alarm(alarmId),
    queryFn: async ({ signal }) =>
      (await api.GET('/alarms/{alarm_id}', { params: createAlarmParams(alarmId), signal })).data
  })
}

export function useTimeline(siteId, alarmId) {
  const { api } = useRuntime()
  return useQuery({
    ...MONITORED_QUERY_OPTIONS,
    queryKey: queryKeys.timeline(siteId, alarmId),
    queryFn: async ({ signal }) =>
      (await api.GET('/alarms/{alarm_id}/timeline', { params: createAlarmParams(alarmId), signal })).data
        .items
  })
}

function useAlarmMutation(path, alarmId) {
  const runtime = useRuntime()
  const { api, queryClient } = runtime
  return useMutation({
    mutationFn: async (body) => (await api.POST(path, { params: createAlarmParams(alarmId), body })).data,
    onSuccess(alarm) {
      applyAlarm(queryClient, alarm)
      // A correction alerts every member, but must not sound on the phone that made it.
      silenceAlarm(runtime, alarm)
    },
    // A refusal usually means that someone else has changed the alarm.
    onSettled() {
      refetchLiveQueries(queryClient)
    }
  })
}

export const useConfirmAlarm = (alarmId) => useAlarmMutation('/alarms/{alarm_id}/confirm', alarmId)
export const useStartChecking = (alarmId) => useAlarmMutation('/alarms/{alarm_id}/checking', alarmId)
export const useCorrectAlarm = (alarmId) => useAlarmMutation('/alarms/{alarm_id}/correction', alarmId)
