import { isPossibleFire } from '../../tools/alarms'

const STATE_RANKS = { fire: 1, offline: 2, fault: 3, normal: 4 }

function getUrgencyRank(site) {
  if (site.openAlarms.some(isPossibleFire)) return 0
  return STATE_RANKS[site.openFireCount > 0 ? 'fire' : site.receiverState]
}

export function sortSitesByUrgency(sites) {
  return [...sites].sort(
    (left, right) => getUrgencyRank(left) - getUrgencyRank(right) || left.name.localeCompare(right.name)
  )
}
