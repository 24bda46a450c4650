import { useQuery } from '@tanstack/react-query'

import { useServices } from '../services/context'
import { queryKeys } from './queryKeys'

// The file is cached by plan id. The key also holds the signed URL, so a download that failed on an
// expired URL runs again when a new one arrives.
export function createFloorPlanQuery(fileCache, floorPlan) {
  return {
    queryKey: queryKeys.floorPlan(floorPlan),
    queryFn: () => fileCache.getFileUri(`floor-plan-${floorPlan.id}.png`, floorPlan.imageUrl),
    placeholderData: (uri, previousQuery) => (previousQuery?.queryKey[1] === floorPlan.id ? uri : undefined),
    staleTime: Infinity,
    gcTime: 60_000
  }
}

/** A query for the local URI of `floorPlan`'s image. */
export function useFloorPlanImage(floorPlan) {
  return useQuery(createFloorPlanQuery(useServices().fileCache, floorPlan))
}
