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

/** The open fire alarms of every site that nobody has ruled out, most urgent first, with `siteName`. */
export function usePossibleFires() {
  return useSites({ select: selectPossibleFires, refetchOnMount: false }).data ?? NO_FIRES
}
