import {
  chooseOutcome,
  getButton,
  openFire,
  raiseConfirmedFire,
  requestReset,
  submitOutcome
} from './alarmSteps'
import { openPush } from './standInChecks'
import { expect, test as baseTest } from './support'

const test = baseTest.extend({
  deputyPage: async ({ backend, site, openSecondPage }, use) =>
    use(await openSecondPage(await backend.createUser({ site, canReset: true, displayName: 'Lee Seoyeon' })))
})

async function openDeputy(page) {
  await page.getByRole('button', { name: /^Hanbit Tower,/ }).click()
  await getButton(page, 'Members').click()
  await page.getByRole('button', { name: /^Lee Seoyeon/ }).click()
}

test("each member sees the other's actions live", async ({ signedInPage: page, deputyPage, site, t }) => {
  await site.gateway.raiseFire(3)
  await Promise.all([openFire(page), openFire(deputyPage)])

  await getButton(deputyPage, "I'm checking").click()
  await expect(page.getByText('Lee Seoyeon is checking')).toBeVisible()
  await chooseOutcome(page, t, 'nonfire_other')
  await submitOutcome(page, t)
  await expect(deputyPage.getByText('Confirmed by Kim Minjun')).toBeVisible()
  await requestReset(deputyPage, t)
  await expect(page.getByText('Reset by Lee Seoyeon')).toBeVisible()
})

test('the late confirmer is told who was first', async ({ signedInPage: page, deputyPage, site, t }) => {
  await site.gateway.raiseFire(3)
  await Promise.all([openFire(page), openFire(deputyPage)])
  await chooseOutcome(page, t, 'nonfire_fault')
  await chooseOutcome(deputyPage, t, 'nonfire_other')

  await submitOutcome(page, t)
  await expect(page.getByText('Confirmed by Kim Minjun')).toBeVisible()
  await submitOutcome(deputyPage, t)

  await expect(deputyPage.getByText('Already confirmed by Kim Minjun')).toBeVisible()
})

test('a withdrawn reset right takes effect on an open screen', async ({
  signedInPage: page,
  deputyPage,
  site,
  manager
}) => {
  await raiseConfirmedFire(site, manager)
  await openFire(deputyPage)
  await expect(getButton(deputyPage, 'Reset receiver')).toBeEnabled()

  await openDeputy(page)
  await page.getByRole('switch', { name: 'Can reset the receiver' }).click()

  await expect(getButton(deputyPage, 'Reset receiver')).toHaveCount(0)
})

test('a removed member loses an open dashboard at once', async ({ signedInPage: page, deputyPage, site }) => {
  await deputyPage.getByRole('button', { name: site.name }).click()
  await openDeputy(page)
  await getButton(page, 'Remove from site').click()
  await getButton(page, 'Remove').click()

  await expect(deputyPage.getByText('No longer available')).toBeVisible()
})

test('a correction to Real fire alerts the other member again', async ({
  signedInPage: page,
  deputyPage,
  site,
  manager
}) => {
  await raiseConfirmedFire(site, manager)
  await openFire(deputyPage)
  await getButton(deputyPage, 'Change to Real fire').click()
  await getButton(deputyPage, 'Yes, alert everyone').click()

  await openPush(page)
  await expect(page.getByText('Changed to Real fire by Lee Seoyeon')).toBeVisible()
})

test("an open timeline gains the reset and both of the panel's snapshots", async ({
  signedInPage: page,
  deputyPage,
  site,
  manager,
  t
}) => {
  await raiseConfirmedFire(site, manager)
  await Promise.all([openFire(page), openFire(deputyPage)])
  await page.getByRole('button', { name: 'See who did what' }).click()

  await requestReset(deputyPage, t)

  await expect(page.getByText('Reset requested by Lee Seoyeon')).toBeVisible()
  await expect(page.getByAltText('The receiver at this moment')).toHaveCount(2)
})
