import {
  chooseOutcome,
  getButton,
  holdReset,
  joinSite,
  LOCATION,
  openFire,
  raiseConfirmedFire,
  requestReset,
  signInByMail,
  submitOutcome
} from './alarmSteps'
import { declareStandInChecks, openPush } from './standInChecks'
import { expect, signIn, test } from './support'

declareStandInChecks()

test('acceptance check 5: Reset is disabled before confirmation', async ({ signedInPage: page, site }) => {
  await site.gateway.raiseFire(3)
  await openFire(page)
  await expect(getButton(page, 'Reset receiver')).toBeDisabled()
})

test("acceptance check 6: a held Reset succeeds under the user's name", async ({
  signedInPage: page,
  site,
  manager,
  t
}) => {
  await raiseConfirmedFire(site, manager)
  await openFire(page)
  // Pending lasts milliseconds on loopback, so the request waits until that state has been seen.
  const resetRoute = new Promise((resolve) => page.route('**/receivers/*/reset', resolve))
  await requestReset(page, t)
  await expect(page.getByLabel('Reset: Pending')).toBeVisible()
  await (await resetRoute).continue()
  await expect(page.getByLabel('Reset: Succeeded')).toBeVisible()
  await getButton(page, 'Done').click()
  await expect(page.getByText('Reset by Kim Minjun')).toBeVisible()
})

test('acceptance check 8: Reset is hidden without the right', async ({ page, backend, site, manager }) => {
  await raiseConfirmedFire(site, manager)
  await signIn(page, await backend.createUser({ site, canReset: false }))
  await openFire(page)
  await expect(page.getByText('Confirmed by Kim Minjun')).toBeVisible()
  await expect(getButton(page, 'Reset receiver')).toHaveCount(0)
})

test('releasing Reset early sends no command', async ({ signedInPage: page, site, manager, t }) => {
  const alarm = await raiseConfirmedFire(site, manager)
  await openFire(page)
  await getButton(page, 'Reset receiver').click()
  await holdReset(page, t, 100)
  await page.waitForTimeout(3000)
  expect((await manager.api.get(`/alarms/${alarm.id}`)).latestReset).toBeNull()
})

test('the pin keeps its position on a zoomed floor plan', async ({ signedInPage: page, site, manager }) => {
  const { zone } = await raiseConfirmedFire(site, manager)
  await openFire(page)
  await getButton(page, 'Enlarge floor plan').click()
  const plan = page.getByRole('img', { name: 'Floor plan with a pin' })
  await getButton(page, 'Zoom in').click()

  await expect(async () => {
    const planBox = await plan.boundingBox()
    const pinBox = await plan.getByTestId('plan-pin-3').boundingBox()
    expect(planBox.width).toBeCloseTo(2 * page.viewportSize().width)
    expect((pinBox.x + pinBox.width / 2 - planBox.x) / planBox.width).toBeCloseTo(zone.x)
    expect((pinBox.y + pinBox.height / 2 - planBox.y) / planBox.height).toBeCloseTo(zone.y)
  }).toPass({ timeout: 15_000 })
})

test('a new user goes from sign-in through a fire and a reset back to Normal', async ({
  page,
  mailbox,
  site,
  t
}) => {
  await signInByMail(page, t, mailbox)
  await joinSite(page, t, await site.createEnrollmentCode({ role: 'manager' }))
  await expect(page.getByRole('button', { name: 'Hanbit Tower, Normal' })).toBeVisible()

  await site.gateway.raiseFire(3)
  await openPush(page)
  await expect(page.getByRole('img', { name: `Floor plan with a pin at ${LOCATION}` })).toBeVisible()
  await chooseOutcome(page, t, 'nonfire_fault')
  await submitOutcome(page, t)
  await requestReset(page, t)
  await getButton(page, 'Done').click()
  await getButton(page, 'Back').click()

  await expect(page.getByRole('button', { name: 'Hanbit Tower, Normal' })).toBeVisible()
})
