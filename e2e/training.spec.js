import { expect, goOffline, goOnline, signIn, test } from './support'

const CORRECT_KEYS = ['Zone check', 'Silence buzzer', 'Reset']

async function pressButtons(page, ...names) {
  for (const name of names) await page.getByRole('button', { name, exact: true }).click()
}

function openTraining(page) {
  return page.getByRole('tab', { name: 'Training' }).click()
}

test('acceptance check 11: a correct run of 50 s scores 100 in airplane mode', async ({ page, backend }) => {
  await page.clock.install()
  await signIn(page, await backend.createUser())
  await goOffline(page)
  await page.reload()
  await openTraining(page)
  await expect(page.getByRole('button', { name: /\d steps/ })).toHaveCount(12)

  await pressButtons(page, /^Lunchtime alarm/)
  await expect(page.getByText('The situation')).toBeVisible()
  await page.clock.pauseAt(Date.now() + 60_000)
  await pressButtons(page, 'Start')
  await page.clock.fastForward(50_000)
  await pressButtons(page, ...CORRECT_KEYS, 'See result')

  await expect(page.getByLabel('Score 100 of 100')).toBeVisible()
  await expect(page.getByLabel('Time, 0:50')).toBeVisible()
})

test('a result from airplane mode follows the account', async ({ page, backend, openSecondPage }) => {
  const trainee = await backend.createUser()
  await signIn(page, trainee)
  await goOffline(page)
  await openTraining(page)
  await pressButtons(page, 'Start training', 'Start', 'Reset', ...CORRECT_KEYS)

  await goOnline(page)
  await expect.poll(async () => (await trainee.api.get('/training/best-runs')).items).toHaveLength(1)
  const secondPage = await openSecondPage(trainee)
  await openTraining(secondPage)

  await expect(secondPage.getByRole('button', { name: /Lunchtime alarm.*best score 67/ })).toBeVisible()
})
