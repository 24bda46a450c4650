import { expect } from './support'

export const LOCATION = 'B1 · Electrical room'

export const getButton = (page, name) => page.getByRole('button', { name, exact: true })

/** Opens zone 3's fire from its card on the site list. */
export async function openFire(page) {
  await page.getByRole('button', { name: new RegExp(`^${LOCATION}`) }).click()
  await expect(page.getByRole('heading', { name: LOCATION })).toBeVisible()
}

/** Raises a fire in zone 3, which `user` confirms through the API. Returns the alarm. */
export async function raiseConfirmedFire(site, user, confirmation = { outcome: 'nonfire_fault' }) {
  await site.gateway.raiseFire(3)
  const alarm = await user.getOpenAlarm(site, 3)
  return user.api.post(`/alarms/${alarm.id}/confirm`, confirmation)
}

export async function chooseOutcome(page, t, outcome) {
  await getButton(page, t('alarm.confirm.open')).click()
  await page.getByRole('radio', { name: t(`common.outcome.${outcome}`) }).click()
}

export function submitOutcome(page, t) {
  return getButton(page.getByRole('dialog'), t('alarm.confirm.submit')).click()
}

/** Presses the open Reset sheet's button for `durationMs`. */
export async function holdReset(page, t, durationMs = 2500) {
  await getButton(page, t('reset.hold.label')).hover()
  await page.mouse.down()
  await expect(page.getByText(t('reset.hold.holding'))).toBeVisible()
  await page.waitForTimeout(durationMs)
  await page.mouse.up()
}

export async function requestReset(page, t) {
  await getButton(page, t('reset.open')).click()
  await holdReset(page, t)
}

export async function requestLoginCode(page, t, email) {
  await page.getByLabel(t('signIn.email')).fill(email)
  await getButton(page, t('signIn.sendCode')).click()
}

export async function signInByMail(page, t, mailbox) {
  const email = `${crypto.randomUUID()}@example.com`
  await page.goto('/')
  await requestLoginCode(page, t, email)
  await page.getByLabel(t('signIn.code')).fill(await mailbox.waitForLoginCode(email))
}

export async function joinSite(page, t, code) {
  await getButton(page, t('sites.add.title')).click()
  await page.getByLabel(t('sites.add.code')).fill(code)
  await getButton(page, t('sites.add.submit')).click()
}
