import { notificationsSeen, reducer } from './notificationsSlice'

test('the seen list keeps only the newest 1,000 ids', () => {
  const notificationIds = Array.from({ length: 1005 }, (_, index) => `notification-${index}`)

  const { seenIds } = reducer(undefined, notificationsSeen(notificationIds))

  expect(seenIds).toEqual(notificationIds.slice(5))
})
