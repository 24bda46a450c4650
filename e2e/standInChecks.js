import { getButton, LOCATION, openFire, raiseConfirmedFire, requestReset } from './alarmSteps'
import { expect, test } from './support'
import { getNotifications } from './support/notifications'

export function openPush(page) {
  return getNotifications(page, 'Electrical room').click({ timeout: 5000 })
}

/** Declares the acceptance checks that run against both the real server and the fake one. */
export function declareStandInChecks() {
  test('acceptance check 4: a fire push arrives within 5 s and opens the pin', async ({
    signedInPage: page,
    site
  }) => {
    await expect(page.getByRole('button', { name: 'Hanbit Tower, Normal' })).toBeVisible()
    await site.gateway.raiseFire(3)
    await openPush(page)
    await expect(page.getByRole('heading', { name: LOCATION })).toBeVisible()
    await expect(page.getByTestId('plan-pin-3')).toBeVisible()
  })

  test('acceptance check 7: an unanswered reset fails after 30 s and offers Retry', async ({
    signedInPage: page,
    site,
    manager,
    t
  }) => {
    await site.gateway.setResetBehavior('ignore')
    await raiseConfirmedFire(site, manager)
    await openFire(page)
    const requestTime = page.waitForRequest('**/receivers/*/reset').then(() => Date.now())
    await requestReset(page, t)
    await expect(page.getByLabel('Reset: Failed')).toBeVisible({ timeout: 40_000 })
    expect(Date.now() - (await requestTime)).toBeGreaterThan(29_000)
    await expect(getButton(page, 'Retry')).toBeVisible()
  })
}
