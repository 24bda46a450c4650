import { expect, goOffline, signIn, test } from '../support/screenshots'
import { captureLoadStates } from './captureLoadStates'

const LONG_ZONE_NAME = 'Staff canteen kitchen and dishwashing area by the east lifts'

const getButton = (page, name) => page.getByRole('button', { name })

async function openHistory({ page, site, t }) {
  await getButton(page, site.name).click()
  await getButton(page, t('history.title')).click()
}

test('history without alarms', async ({ signedInPage: page, site, t, capture }) => {
  const openScreen = () => openHistory({ page, site, t })
  await captureLoadStates({ page, t, capture }, { name: 'history', urlPattern: /\/alarms\?/, openScreen })
  await expect(page.getByText(t('history.empty'))).toBeVisible()
  await capture('history/empty')

  await getButton(page, t('history.alarmStatus.any')).click()
  await capture('history/status-sheet')
  await page.getByRole('radio', { name: t('common.alarmStatus.confirmed') }).click()
  await getButton(page, t('history.period.any')).click()
  await capture('history/period-sheet')
  await page.getByRole('radio', { name: t('history.period.custom') }).click()
  await capture('history/custom-period')
  await getButton(page, t('history.period.apply')).click()
  await expect(page.getByText(t('history.noMatches'))).toBeVisible()
  await capture('history/no-matches')
})

test('history with alarms', async ({ page, backend, t, capture }) => {
  const site = await backend.createSite({ hasHistory: true, zoneNames: { 17: LONG_ZONE_NAME } })
  await signIn(page, await backend.createUser({ site }))
  await openHistory({ page, site, t })
  await expect(page.getByText(t('history.insights.thisWeek'))).toBeVisible()
  await capture('history/list')

  await getButton(page, t('history.insights.title')).click()
  await expect(page.getByText(t('history.insights.byZone'))).toBeVisible()
  await capture('history/insights')
  await getButton(page, t('history.insights.guideTitle')).scrollIntoViewIfNeeded()
  await capture('history/insights-end')
  await getButton(page, t('history.period.last12Weeks')).click()
  await page.getByRole('radio', { name: t('history.period.last52Weeks') }).click()
  await expect(page.getByText(t('history.insights.byZone'))).toBeVisible()
  await capture('history/insights-year')
  await getButton(page, t('common.back')).click()

  await goOffline(page)
  await getButton(page, t('history.export.label')).click()
  await expect(page.getByText(t('history.export.failed'))).toBeVisible()
  await capture('history/offline')
})

test('insights without data', async ({ page, backend, t, capture }) => {
  const site = await backend.createSite({ hasHistory: true })
  await signIn(page, await backend.createUser({ site }))
  await openHistory({ page, site, t })
  await getButton(page, t('history.insights.title')).click()
  await getButton(page, t('history.period.last12Weeks')).click()

  const openScreen = () => page.getByRole('radio', { name: t('history.period.last52Weeks') }).click()
  await captureLoadStates({ page, t, capture }, { name: 'insights', urlPattern: /\/insights\?/, openScreen })
})
