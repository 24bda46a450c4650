import chargingBay from '../../src/simulator/scenarios/chargingBay.json'
import { raiseConfirmedFire } from '../alarmSteps'
import { expect, goOffline, test } from '../support/screenshots'

test('training', async ({ signedInPage: page, site, manager, t, capture }) => {
  async function pressButtons(...keys) {
    for (const key of keys)
      await page.getByRole('button', { name: t(`training.${key}`), exact: true }).click()
  }
  const closeScreen = () => page.getByRole('button', { name: t('common.close') }).click()

  await page.getByRole('tab', { name: t('common.tabs.training') }).click()
  await expect(page.getByText(t('training.list.introduction'))).toBeVisible()
  await capture('training/list-empty')

  await pressButtons('list.start')
  await capture('training/briefing')
  await pressButtons('run.start')
  await capture('training/first-step')
  await pressButtons('actions.call119')
  await capture('training/safe-alternative')
  await pressButtons('actions.reset')
  await capture('training/dangerous-action')
  await pressButtons('actions.zoneCheck')
  await capture('training/next-step')
  await pressButtons('actions.silenceBuzzer', 'actions.reset')
  await capture('training/finished')
  await pressButtons('run.seeResult')
  await capture('training/result')

  await closeScreen()
  await page.getByRole('button', { name: new RegExp(Object.values(chargingBay.title).join('|')) }).click()
  await pressButtons('run.start', 'actions.call119', 'actions.call119', 'actions.silenceBuzzer')
  await capture('training/wrong-action')
  await closeScreen()
  await expect(page.getByText(t('training.run.leave.title'))).toBeVisible()
  await capture('training/leave-dialog')
  await pressButtons('run.leave.cancel')

  await site.gateway.raiseFire(3)
  const fireBanner = page.getByText(t('common.fireBanner.title', { site: site.name })).last()
  await expect(fireBanner).toBeVisible()
  await capture('training/real-fire')
  await raiseConfirmedFire(site, manager)
  await expect(fireBanner).toBeHidden()

  await goOffline(page)
  await pressButtons('actions.zoneCheck', 'actions.reset')
  await closeScreen()
  await expect(page.getByText(t('training.list.unsent'))).toBeVisible()
  await capture('training/list-offline')
})
