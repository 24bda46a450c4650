import { getButton } from '../alarmSteps'
import { expect, signIn, test } from '../support/screenshots'
import { captureLoadStates, captureOffline } from './captureLoadStates'

const openRow = (page, name) => page.getByRole('button', { name }).click()

test('More, Profile and About', async ({ signedInPage: page, site, t, capture }) => {
  await page.getByRole('tab', { name: t('common.tabs.more') }).click()
  await capture('more/content')
  await openRow(page, t('more.signOut.title'))
  await capture('more/sign-out')
  await getButton(page, t('common.cancel')).click()

  await openRow(page, t('more.profile.title'))
  await capture('profile/content')
  await openRow(page, t('more.deleteAccount.title'))
  await capture('profile/delete-account')
  await getButton(page, t('common.cancel')).click()
  await getButton(page, t('common.back')).click()

  await openRow(page, t('more.about.title'))
  await site.gateway.raiseFire(3)
  await capture('about/with-fire-banner')
  await openRow(page, 'Pretendard')
  await capture('about/licence')
})

test('Other services', async ({ signedInPage: page, t, capture }) => {
  const urlPattern = '**/provider-links*'
  const openScreen = () => openRow(page, t('more.otherServices.title'))
  await page.getByRole('tab', { name: t('common.tabs.more') }).click()
  await captureLoadStates({ page, t, capture }, { name: 'other-services', urlPattern, openScreen })
  await expect(page.getByRole('link').first()).toBeVisible()
  await capture('other-services/content')

  await getButton(page, t('common.back')).click()
  await page.route(urlPattern, async (route) =>
    route.fulfill({ response: await route.fetch(), json: { items: [] } })
  )
  await openScreen()
  await expect(page.getByText(t('more.otherServices.empty'))).toBeVisible()
  await capture('other-services/empty')
})

test('Members', async ({ page, backend, t, capture }) => {
  const site = await backend.createSite({ hasHistory: true })
  await signIn(page, await backend.createUser({ site, role: 'manager' }))
  await openRow(page, site.name)
  const openScreen = () => getButton(page, t('sites.dashboard.members')).click()
  await captureLoadStates({ page, t, capture }, { name: 'members', urlPattern: '**/members', openScreen })

  await openRow(page, /^Park Jiho/)
  await page.getByRole('switch', { name: t('members.resetRight') }).click()
  await capture('members/member')
  await getButton(page, t('members.remove.open')).click()
  await expect(page.getByRole('dialog')).toBeHidden()
  await capture('members/remove')
  await getButton(page, t('common.cancel')).click()
  await capture('members/content')
  await captureOffline({ page, t, capture }, 'members')
})
