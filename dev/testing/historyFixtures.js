import { buildZone } from './fixtures'

export function buildInsights(overrides) {
  return {
    startDate: '2026-03-01',
    endDate: '2026-03-14',
    fireCount: 20,
    nonFireCount: 17,
    realFireCount: 1,
    unconfirmedFireCount: 2,
    faultCount: 4,
    medianConfirmSec: 125,
    weeks: [
      { startDate: '2026-03-01', nonFireCount: 0 },
      { startDate: '2026-03-08', nonFireCount: 17 }
    ],
    topZones: [
      {
        zone: buildZone({ number: 17, floor: '4F', name: 'Kitchen' }),
        nonFireCount: 11,
        lastOccurredAt: '2026-03-13T03:04:00Z'
      }
    ],
    nonFireCountByHour: Array.from({ length: 24 }, (_, hour) => (hour === 12 ? 17 : 0)),
    ...overrides
  }
}
