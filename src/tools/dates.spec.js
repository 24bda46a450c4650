import { addDays, getIsoDate } from './dates'

test.each(['2027-01-09T00:30:00+09:00', '2027-01-09T08:59:00+09:00'])(
  '%s is 9 January in Seoul',
  (instant) => {
    expect(getIsoDate(instant, 'Asia/Seoul')).toBe('2027-01-09')
  }
)

test('addDays crosses a year boundary', () => {
  expect(addDays('2027-01-01', -1)).toBe('2026-12-31')
})
