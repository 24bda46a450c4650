import { getButton, joinSite, signInByMail } from './alarmSteps'
import { expect, goOffline, signIn, test } from './support'

const EMPTY_MESSAGE = 'No sites yet. Enter the enrollment code from your monitoring provider.'

const readStorage = (page) => page.evaluate(() => JSON.stringify(localStorage))

test('acceptance check 1: a new user sees the empty state and Add site', async ({ page, mailbox, t }) => {
  await signInByMail(page, t, mailbox)
  await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible()
  await expect(getButton(page, 'Add site')).toBeVisible()
})

test('acceptance check 2: a valid code adds the site as Normal', async ({ page, backend, site, t }) => {
  await signIn(page, await backend.createUser())
  await joinSite(page, t, await site.createEnrollmentCode())
  await expect(page.getByRole('button', { name: 'Hanbit Tower, Normal' })).toBeVisible()
})

test('acceptance check 3: an unknown code is refused inline', async ({ page, backend, t }) => {
  const user = await backend.createUser()
  await signIn(page, user)
  await joinSite(page, t, 'UNKNOWN234')
  await expect(page.getByRole('alert')).toContainText('Code not recognised')
  expect((await user.api.get('/sites')).items).toEqual([])
})

test('an open dashboard follows the receiver', async ({ signedInPage: page, site }) => {
  await page.getByRole('button', { name: site.name }).click()
  await site.gateway.disableZone(17)
  await expect(page.getByLabel('Zone 17 · 4F · Kitchen · Disabled')).toBeVisible()
})

test('a dashboard that was never opened is there after an offline cold start', async ({
  signedInPage: page,
  site
}) => {
  await expect.poll(() => readStorage(page)).toContain('Electrical room')
  await goOffline(page)
  await page.reload()
  await page.getByRole('button', { name: site.name }).click()
  await expect(page.getByRole('heading', { name: 'Was normal' })).toBeVisible()
  await expect(page.getByRole('alert')).toHaveText(/Offline, data from \d\d:\d\d/)
})

test('a revoked session returns to Sign-in and leaves no site data', async ({
  signedInPage: page,
  manager
}) => {
  await expect.poll(() => readStorage(page)).toContain('Electrical room')
  await manager.api.post('/auth/sign-out')
  await expect(getButton(page, 'Send code')).toBeVisible()
  await expect.poll(() => readStorage(page)).not.toMatch(/Hanbit|Electrical room|sessionToken/)
  await expect.poll(() => page.evaluate(() => caches.has('files'))).toBe(false)
})
