import {
  chooseOutcome,
  getButton,
  holdReset,
  openFire,
  raiseConfirmedFire,
  submitOutcome
} from '../alarmSteps'
import { expect, signIn, test } from '../support/screenshots'
import { captureLoadStates, captureOffline } from './captureLoadStates'

const LONG_SITE_NAME = 'Seoul Metropolitan Digital Media City Convention Centre East'
const LONG_ZONE_NAME = 'Emergency generator and main electrical switchgear room west'

test('fire, confirm and reset', async ({ signedInPage: page, site, t, capture }) => {
  await site.gateway.raiseFire(3)
  await openFire(page)
  await expect(page.getByTestId('plan-pin-3')).toBeVisible()
  await capture('alarm/active')
  await getButton(page, t('alarm.plan.expand')).click()
  await capture('alarm/floor-plan')
  await getButton(page, t('common.close')).click()
  await captureOffline({ page, t, capture }, 'alarm')

  await getButton(page, t('alarm.startChecking')).click()
  await chooseOutcome(page, t, 'nonfire_fault')
  await page.getByLabel(t('alarm.confirm.note')).fill('Water leak above the detector.')
  await capture('alarm/confirm-sheet')
  await submitOutcome(page, t)
  await expect(page.getByRole('dialog')).toBeHidden()
  await capture('alarm/confirmed')

  await site.gateway.setResetBehavior('fail')
  await getButton(page, t('reset.open')).click()
  await capture('reset/idle')
  await holdReset(page, t)
  await expect(getButton(page, t('common.retry'))).toBeVisible()
  await capture('reset/failed')

  await site.gateway.setResetBehavior('succeed')
  await getButton(page, t('common.retry')).click()
  await holdReset(page, t)
  await expect(getButton(page, t('common.done'))).toBeVisible()
  await capture('reset/succeeded')
  await getButton(page, t('common.done')).click()
  await expect(page.getByRole('dialog')).toBeHidden()
  await capture('alarm/reset')

  const openScreen = () => page.getByRole('button', { name: t('alarm.timeline.open') }).click()
  await captureLoadStates({ page, t, capture }, { name: 'timeline', urlPattern: '**/timeline', openScreen })
  await expect(page.getByText(t('alarm.timeline.entries.raised'))).toBeVisible()
  await capture('timeline/content')
  await captureOffline({ page, t, capture }, 'timeline')
})

test('late confirmation, correction and reset after a real fire', async ({
  signedInPage: page,
  backend,
  site,
  t,
  capture
}) => {
  await site.gateway.raiseFire(3)
  await openFire(page)
  await chooseOutcome(page, t, 'real_fire')
  await raiseConfirmedFire(site, await backend.createUser({ site }))
  await submitOutcome(page, t)
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible()
  await capture('alarm/already-confirmed')

  await getButton(page.getByRole('dialog'), t('common.close')).click()
  await expect(page.getByRole('dialog')).toBeHidden()
  await getButton(page, t('alarm.correction.open')).click()
  await capture('alarm/correction')
  await getButton(page, t('alarm.correction.submit')).click()

  await site.gateway.setResetBehavior('ignore')
  await getButton(page, t('reset.open')).click()
  await capture('reset/real-fire')
  await page.getByRole('checkbox').click()
  await holdReset(page, t)
  await capture('reset/sent')
})

test('several zones with long names', async ({ page, backend, capture }) => {
  const site = await backend.createSite({ name: LONG_SITE_NAME, zoneNames: { 3: LONG_ZONE_NAME } })
  await site.gateway.raiseFire(2)
  await site.gateway.raiseFire(3)
  await signIn(page, await backend.createUser({ site, role: 'manager' }))
  const fireButton = page.getByRole('button', { name: /^B1 · Emergency/ })
  await expect(fireButton).toBeVisible()
  await capture('sites/long-names')
  await fireButton.click()
  await expect(page.getByTestId('plan-pin-2')).toBeVisible()
  await capture('alarm/several-zones')
})

test('fault without a floor plan', async ({ signedInPage: page, site, t, capture }) => {
  await page.getByRole('button', { name: site.name }).click()
  await site.gateway.raiseFault(24)
  await page.getByRole('button', { name: t('common.alarmStatus.active') }).click()
  await expect(page.getByText(t('alarm.plan.noPosition'))).toBeVisible()
  await capture('alarm/fault')
})

test('alarm whose request fails, and after removal from the site', async ({
  page,
  backend,
  site,
  manager,
  t,
  capture
}) => {
  const member = await backend.createUser({ site })
  await site.gateway.raiseFire(3)
  await page.route('**/alarms/*', async (route) =>
    route.fulfill({ response: await route.fetch(), status: 503, json: { code: 'database_unavailable' } })
  )
  await signIn(page, member)
  await openFire(page)
  await expect(page.getByRole('alert')).toBeVisible()
  await capture('alarm/error')

  await page.unrouteAll({ behavior: 'wait' })
  await manager.api.delete(`/sites/${site.id}/members/${member.id}`)
  await expect(page.getByText(t('common.notFound.title'))).toBeVisible()
  await capture('alarm/not-found')
})
