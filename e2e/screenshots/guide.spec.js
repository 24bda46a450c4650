import { expect, goOffline, signIn, test } from '../support/screenshots'

const getButton = (page, name) => page.getByRole('button', { name, exact: true })

test('guide', async ({ signedInPage: page, manager, t, capture }) => {
  await page.getByRole('tab', { name: t('common.tabs.guide') }).click()
  await getButton(page, t('guide.bookmarks.title')).click()
  await capture('guide/bookmarks-empty')
  await getButton(page, t('common.back')).click()

  await getButton(page, t('guide.emergency.fire')).click()
  await expect(page.frameLocator('iframe').getByRole('heading')).toBeVisible()
  await capture('guide/fire-steps')
  await getButton(page, t('common.back')).click()

  const { items } = await manager.api.get('/manual')
  const { title } = items.find(({ slug }) => slug === 'shut-off-ban')
  await getButton(page, t('guide.categories.regulation.title')).click()
  await getButton(page, t('guide.bookmarks.add-a11y', { title })).click()
  await capture('guide/category')
  await getButton(page, title).click()
  await expect(page.frameLocator('iframe').getByRole('table')).toBeVisible()
  await capture('guide/regulation')
  await getButton(page, t('common.back')).click()
  await getButton(page, t('common.back')).click()
  await capture('guide/overview')

  await page.getByRole('searchbox').fill(title.slice(0, 2))
  await capture('guide/search')
  await page.getByRole('searchbox').fill('zzz')
  await capture('guide/search-empty')
})

test('guide before its first download', async ({ page, manager, t, capture }) => {
  await page.route('**/manual?*', () => {})
  await signIn(page, manager)
  await page.getByRole('tab', { name: t('common.tabs.guide') }).click()
  await capture('guide/loading')

  await goOffline(page)
  await page.reload()
  await page.getByRole('tab', { name: t('common.tabs.guide') }).click()
  await expect(getButton(page, t('common.retry'))).toBeEnabled()
  await capture('guide/offline')
})
