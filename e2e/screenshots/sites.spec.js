import { getButton, joinSite, requestLoginCode } from '../alarmSteps'
import { expect, signIn, test } from '../support/screenshots'
import { captureLoadStates, captureOffline } from './captureLoadStates'

test('sign-in', async ({ page, t, capture }) => {
  await page.goto('/')
  await page.getByLabel(t('signIn.email')).fill('manager@example.com')
  await capture('sign-in/email')
  await requestLoginCode(page, t, 'manager@')
  await capture('sign-in/invalid-email')
  await page.route('**/auth/request', (route) => route.abort(), { times: 1 })
  await requestLoginCode(page, t, 'manager@example.com')
  await expect(getButton(page, t('common.retry'))).toBeVisible()
  await capture('sign-in/send-failed')
  await getButton(page, t('common.retry')).click()
  await page.getByLabel(t('signIn.code')).fill('482913')
  await expect(page.getByText(t('signIn.errors.invalid_code'))).toBeVisible()
  await capture('sign-in/wrong-code')
})

test('empty site list and Add site', async ({ page, backend, t, capture }) => {
  await signIn(page, await backend.createUser())
  await expect(page.getByText(t('sites.list.empty'))).toBeVisible()
  await capture('sites/empty')
  await joinSite(page, t, 'K7QM-2XDA')
  await expect(page.getByText(t('sites.add.errors.unknown_code'))).toBeVisible()
  await capture('add-site/unknown-code')
  await getButton(page, t('common.back')).click()
  await capture('add-site/discard')
})

test('site list', async ({ page, backend, site, manager, t, capture }) => {
  const otherSites = []
  for (const building of ['namsan-logistics', 'saebom-clinic', 'dasom-apartments']) {
    otherSites.push(await backend.createSite({ building }))
    await backend.addMember(otherSites.at(-1), manager)
  }
  await otherSites[0].gateway.goOffline()
  await otherSites[1].gateway.raiseFault(2)
  await site.gateway.raiseFire(3)

  await captureLoadStates(
    { page, t, capture },
    { name: 'sites', urlPattern: '**/sites', openScreen: () => signIn(page, manager) }
  )
  await expect(page.getByText(t('common.receiverState.normal'), { exact: true })).toBeVisible()
  await capture('sites/content')
  await captureOffline({ page, t, capture }, 'sites')
})

test('dashboard', async ({ page, site, manager, t, capture }) => {
  const getHeading = (state) =>
    page.getByRole('heading', { name: t(`common.receiverState.${state}`), exact: true })

  async function openScreen() {
    await signIn(page, manager)
    await page.getByRole('button', { name: site.name }).click()
  }

  await captureLoadStates({ page, t, capture }, { name: 'dashboard', urlPattern: '**/dashboard', openScreen })
  await expect(getHeading('normal')).toBeVisible()
  await capture('dashboard/normal')
  await captureOffline({ page, t, capture }, 'dashboard')

  await site.gateway.raiseFault(9)
  await site.gateway.disableZone(17)
  await expect(getHeading('fault')).toBeVisible()
  await capture('dashboard/fault')

  await site.gateway.clearZone(9)
  await site.gateway.raiseFire(3)
  await expect(getButton(page, t('sites.dashboard.viewAlarm'))).toBeVisible()
  await capture('dashboard/fire')

  await site.gateway.goOffline()
  await expect(getHeading('offline')).toBeVisible({ timeout: 40_000 })
  await capture('dashboard/fire-and-receiver-offline')
})
