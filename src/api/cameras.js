import { useQuery } from '@tanstack/react-query'

import { useRuntime } from '../services/context'

/** @typedef {import('./schema').components['schemas']['CameraFeed']} CameraFeed */

const POLL_INTERVAL_MS = 5000

/** Polls the feed, so that a recent snapshot and a valid stream URL are at hand when the stream stops. */
export function useCameraFeed({ siteId, cameraId, isEnabled }) {
  const { api } = useRuntime()
  return useQuery({
    queryKey: ['site', siteId, 'camera', cameraId],
    queryFn: async ({ signal }) =>
      (await api.GET('/cameras/{camera_id}', { params: { path: { camera_id: cameraId } }, signal })).data,
    enabled: isEnabled && Boolean(cameraId),
    refetchInterval: POLL_INTERVAL_MS
  })
}
