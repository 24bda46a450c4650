import { skipToken, useQuery } from '@tanstack/react-query'
import { useMemo } from 'react'

import { queryKeys } from '../../api/queryKeys'
import { useSites } from '../../api/sites'
import { isPossibleFire, sortAlarmsByUrgency } from '../../tools/alarms'

const NO_FIRES = []

function selectPossibleFires(sites) {
  return sortAlarmsByUrgency(
    sites.flatMap((site) =>
      site.openAlarms.filter(isPossibleFire).map((alarm) => ({ ...alarm, siteName: site.name }))
    )
  )
}

/**
 * The fire alarms that nobody has ruled out, most urgent first, with `siteName`: the open ones of
 * every site, then those that have cleared by themselves and still sound on this phone.
 */
export function usePossibleFires() {
  const openFires = useSites({ select: selectPossibleFires, refetchOnMount: false }).data ?? NO_FIRES
  const clearedFires = useQuery({ queryKey: queryKeys.clearedFires, queryFn: skipToken }).data ?? NO_FIRES
  return useMemo(() => [...openFires, ...clearedFires], [openFires, clearedFires])
}
