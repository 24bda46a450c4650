import { openAlertScreen, restartWithNotifierState } from '../support/notifications'
import { expect, goOffline, signIn, test } from '../support/screenshots'
import { captureLoadStates } from './captureLoadStates'

const LONG_SITE_NAME = 'Namsan Integrated Cold-Chain Logistics Centre, East Building'

test('notification settings', async ({ signedInPage: page, site, manager, backend, t, capture }) => {
  const mutedSite = await backend.createSite({ name: LONG_SITE_NAME })
  await backend.addMember(mutedSite, manager, { role: 'member' })
  await manager.api.patch(`/sites/${mutedSite.id}/members/${manager.id}`, { notifyEnabled: false })
  await openAlertScreen(page, t, 'notificationSettings')
  await expect(page.getByText(t('notifications.settings.siteOff'))).toBeVisible()
  await capture('notification-settings/content')

  await page.getByRole('switch', { name: site.name }).click()
  await expect(page.getByText(t('notifications.settings.lastMember.title'))).toBeVisible()
  await capture('notification-settings/last-member-warning')
  await page.getByRole('button', { name: t('notifications.settings.lastMember.cancel') }).click()

  await goOffline(page)
  await expect(page.getByText(t('notifications.settings.offlineHint'))).toBeVisible()
  await capture('notification-settings/offline')
})

test('notification settings without sites or permission', async ({ page, backend, t, capture }) => {
  await signIn(page, await backend.createUser())
  await restartWithNotifierState(page, { permissionStatus: 'denied' })
  await openAlertScreen(page, t, 'notificationSettings')
  await page.getByRole('button', { name: t('notifications.settings.preview') }).click()
  await expect(page.getByText(t('notifications.settings.previewFailed'))).toBeVisible()
  await capture('notification-settings/empty')
})

test('notification settings while loading', async ({ page, manager, t, capture }) => {
  async function openScreen() {
    await signIn(page, manager)
    await openAlertScreen(page, t, 'notificationSettings')
  }
  await captureLoadStates(
    { page, t, capture },
    { name: 'notification-settings', urlPattern: '**/sites', openScreen }
  )
})

test('alert check of a ready phone', async ({ signedInPage: page, t, capture }) => {
  await openAlertScreen(page, t, 'alertCheck')
  await expect(page.getByText(t('notifications.check.verdict.ready.title'))).toBeVisible()
  await capture('alert-check/ready')

  await page.getByRole('button', { name: t('notifications.test.send') }).click()
  await expect(page.getByText(t('notifications.test.received'))).toBeVisible()
  await capture('alert-check/test-received')

  await goOffline(page)
  await expect(page.getByText(t('notifications.check.connection.failed'))).toBeVisible()
  await capture('alert-check/offline')
})

const PHONES_AT_RISK = {
  android: { canBypassDoNotDisturb: false, alarmVolume: 0.2, isBatteryUnrestricted: false },
  ios: { canBypassDoNotDisturb: false, alarmVolume: null, isBatteryUnrestricted: null }
}

for (const [platform, deviceSettings] of Object.entries(PHONES_AT_RISK)) {
  test(`alert check of a restricted ${platform} phone`, async ({ signedInPage: page, t, capture }) => {
    await restartWithNotifierState(page, { platform, deviceSettings })
    await openAlertScreen(page, t, 'alertCheck')
    await expect(page.getByText(t('notifications.check.failedSection'), { exact: true })).toBeVisible()
    await capture(`alert-check/at-risk-${platform}`)
  })
}

test('dashboard without the notification permission', async ({ signedInPage: page, site, t, capture }) => {
  await restartWithNotifierState(page, { permissionStatus: 'denied' })
  await page.getByRole('button', { name: site.name }).click()
  await expect(page.getByText(t('notifications.permissionBanner.message'))).toBeVisible()
  await capture('dashboard/permission-denied')
})
