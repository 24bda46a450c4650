import { expect, test } from './support'

test("the fake gateway's page raises a fire", async ({ page, backend }) => {
  const site = await backend.createSite({ name: 'Control Page Tower' })
  const user = await backend.createUser({ site })
  await page.goto(backend.gatewayUrl)

  await page.getByRole('button', { name: site.name }).click()
  await page.getByRole('group', { name: 'Zone 3', exact: true }).getByRole('button', { name: 'Fire' }).click()

  await expect.poll(() => user.getOpenAlarm(site, 3)).toMatchObject({ type: 'fire' })
})

test('the mail page shows a sign-in code as it arrives', async ({ page, backend, mailbox }) => {
  const { api, email } = await backend.createUser()
  await page.goto(backend.mailUrl)

  await api.post('/auth/request', { email })

  await expect(page.getByText(await mailbox.waitForLoginCode(email), { exact: true })).toBeVisible()
})
