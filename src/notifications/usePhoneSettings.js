import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { useCallback } from 'react'
import { useSelector } from 'react-redux'

import { refetchLiveQueries } from '../api/liveQueries'
import { useRuntime, useServices } from '../services/context'
import { selectSoundId } from '../store/notifications'

const QUERY_KEY = ['phoneSettings']

/** A query for the system's notification settings, read again whenever the app returns to the foreground. */
export function usePhoneSettings() {
  const { push, notifier } = useServices()
  const soundId = useSelector(selectSoundId)
  return useQuery({
    queryKey: [...QUERY_KEY, soundId],
    queryFn: async () => ({
      ...(await notifier.getDeviceSettings(soundId)),
      permissionStatus: await push.permissionStatus(),
      canDeliverInBackground: push.canDeliverInBackground(),
      platform: notifier.platform
    }),
    placeholderData: keepPreviousData
  })
}

/** Returns a function that shows the system's permission prompt and resolves to the resulting status. */
export function useRequestPermission() {
  const { queryClient, services } = useRuntime()
  return useCallback(async () => {
    const previousStatus = await services.push.permissionStatus()
    const status = await services.notifier.requestPermission()
    queryClient.invalidateQueries({ queryKey: QUERY_KEY })
    // The refetch alerts for the open alarms that couldn't be displayed until now.
    if (status !== previousStatus) refetchLiveQueries(queryClient)
    return status
  }, [queryClient, services])
}

/** Returns a function that prompts for the permission, or opens system settings once the system won't prompt. */
export function useFixPermission() {
  const { notifier } = useServices()
  const requestPermission = useRequestPermission()
  return async () => {
    if ((await requestPermission()) === 'denied') await notifier.openSystemSettings('notifications')
  }
}
