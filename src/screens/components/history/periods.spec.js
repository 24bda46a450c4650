import { resolvePeriod } from './periods'

test.each([
  ['any', '2027-01-09', undefined],
  ['last7Days', '2027-01-09', '2027-01-03'],
  ['last30Days', '2027-01-09', '2026-12-11'],
  ['last12Weeks', '2027-01-09', '2026-10-18'],
  ['last12Weeks', '2027-01-10', '2026-10-25'],
  ['last52Weeks', '2027-01-09', '2026-01-11']
])('%s on %s starts from %s and has no end date', (preset, today, from) => {
  expect(resolvePeriod({ preset }, today)).toEqual({ from })
})
