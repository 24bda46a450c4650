import { expect, goOffline, goOnline, test } from './support'

const DUTIES_TITLE = "The fire safety manager's duties"

const getButton = (page, name) => page.getByRole('button', { name, exact: true })

async function openRegulations(page) {
  await page.getByRole('tab', { name: 'Guide' }).click()
  await getButton(page, 'Regulations').click()
}

function waitForStoredGuide(page) {
  return page.waitForFunction(() => localStorage.getItem('storage:persist:guide')?.includes('manager-duties'))
}

test('acceptance check 12: a regulation article renders from the cache while offline', async ({
  signedInPage: page
}) => {
  await openRegulations(page)
  await waitForStoredGuide(page)
  await goOffline(page)
  await page.reload()

  await openRegulations(page)
  await getButton(page, DUTIES_TITLE).click()

  const article = page.frameLocator('iframe')
  await expect(article.getByRole('heading', { name: DUTIES_TITLE })).toBeVisible()
  await expect(article.getByText('Effective 27 February 2026')).toBeVisible()
})

test('has the fire steps offline although the Guide tab was never opened', async ({ signedInPage: page }) => {
  await waitForStoredGuide(page)
  await goOffline(page)

  await page.getByRole('tab', { name: 'Guide' }).click()
  await getButton(page, 'Fire steps').click()

  await expect(page.frameLocator('iframe').getByRole('listitem').nth(1)).toContainText('Call 119')
})

test('a bookmark added offline reaches another phone of the account', async ({
  signedInPage: page,
  manager,
  openSecondPage
}) => {
  await openRegulations(page)
  await goOffline(page)
  await getButton(page, `Bookmark: ${DUTIES_TITLE}`).click()
  await goOnline(page)
  await expect.poll(async () => (await manager.api.get('/bookmarks')).items).toHaveLength(1)

  const secondPage = await openSecondPage(manager)
  await secondPage.getByRole('tab', { name: 'Guide' }).click()

  await expect(getButton(secondPage, DUTIES_TITLE)).toBeVisible()
})
