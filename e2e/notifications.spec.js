import { expect, goOffline, goOnline, test } from './support'
import {
  getNotifications,
  getNotifierState,
  openAlertScreen,
  restartWithNotifierState
} from './support/notifications'

async function waitUntilConnected(page) {
  await expect.poll(() => getNotifierState(page)).toMatchObject({ monitoringStatus: 'connected' })
}

async function raiseDisplayedFire({ page, site, manager }) {
  await site.gateway.raiseFire(3)
  await expect(getNotifications(page, 'Fire alarm')).toBeVisible()
  return manager.getOpenAlarm(site, 3)
}

/** Sends a test notification. It follows everything that the server had queued for this phone. */
async function drainNotifications(page, manager) {
  await waitUntilConnected(page)
  const { notificationId } = await manager.api.post('/notifications/test')
  await expect(getNotifications(page, 'Test')).toBeVisible()
  return (await getNotifierState(page)).displayedIds.filter((id) => id !== notificationId)
}

test.beforeEach(({ signedInPage }) => waitUntilConnected(signedInPage))

test('a fire notification names the site, floor and zone', async ({ page, site }) => {
  await site.gateway.raiseFire(3)

  await expect(getNotifications(page)).toHaveText(new RegExp(`${site.name}.*B1 · Electrical room · Zone 3`))
})

test('the server learns that the phone has displayed a fire', async ({ page, site, manager }) => {
  const alarm = await raiseDisplayedFire({ page, site, manager })

  await expect.poll(() => manager.api.get(`/alarms/${alarm.id}`)).toMatchObject({ reachedCount: 1 })
})

test('a push, a socket event and a restart show one notification', async ({ page, site, manager }) => {
  const alarm = await raiseDisplayedFire({ page, site, manager })
  const [{ message }] = (await getNotifierState(page)).notifications
  await drainNotifications(page, manager)
  await restartWithNotifierState(page, { notifications: [], displayedIds: [alarm.id] })

  await page.evaluate((duplicate) => window.bongsuFakes.push.emitMessage(duplicate), message)

  expect(await drainNotifications(page, manager)).toEqual([alarm.id])
})

test('an alarm raised while disconnected appears and alerts on reconnect', async ({ page, site }) => {
  await goOffline(page)
  await expect.poll(() => getNotifierState(page)).toMatchObject({ monitoringStatus: 'disconnected' })
  await site.gateway.raiseFire(3)

  await goOnline(page)

  await expect(getNotifications(page, 'Fire alarm')).toBeVisible()
  await expect(page.getByRole('button', { name: 'Electrical room' })).toBeVisible()
})

test('a tap that starts the app opens the alarm', async ({ page, site, manager }) => {
  const alarm = await raiseDisplayedFire({ page, site, manager })

  await restartWithNotifierState(page, { launchNotificationId: alarm.id })

  await expect(page.getByRole('button', { name: 'Call 119' })).toBeVisible()
})

test("another member's non-fire confirmation stops the alert", async ({ page, site, manager, backend }) => {
  const member = await backend.createUser({ site })
  const alarm = await raiseDisplayedFire({ page, site, manager })

  await member.api.post(`/alarms/${alarm.id}/confirm`, { outcome: 'nonfire_fault' })

  await expect(getNotifications(page)).toHaveCount(0)
})

test('a correction to real fire alerts again', async ({ page, site, manager, backend }) => {
  const member = await backend.createUser({ site })
  const alarm = await raiseDisplayedFire({ page, site, manager })
  await member.api.post(`/alarms/${alarm.id}/confirm`, { outcome: 'nonfire_fault' })

  await member.api.post(`/alarms/${alarm.id}/correction`, {})

  await expect(getNotifications(page)).toHaveText([/Real fire/])
})

test('a site turned off in the settings sends no notification', async ({ page, site, manager, t }) => {
  await openAlertScreen(page, t, 'notificationSettings')
  await page.getByRole('switch', { name: site.name }).click()
  await page.getByRole('button', { name: 'Turn off anyway' }).click()
  await expect(page.getByRole('switch', { name: site.name })).not.toBeChecked()

  await site.gateway.raiseFire(3)
  await expect(page.getByRole('button', { name: 'Electrical room' })).toBeVisible()

  expect(await drainNotifications(page, manager)).toEqual([])
})

test('a test alert makes the whole trip through the server', async ({ page, t }) => {
  await openAlertScreen(page, t, 'alertCheck')

  await page.getByRole('button', { name: 'Send a test alert' }).click()

  await expect(page.getByText('The test alert reached this phone.')).toBeVisible()
})

test('a revoked session removes its notifications', async ({ page, site, manager }) => {
  await raiseDisplayedFire({ page, site, manager })

  await manager.api.post('/auth/sign-out')

  await expect(getNotifications(page)).toHaveCount(0)
})
