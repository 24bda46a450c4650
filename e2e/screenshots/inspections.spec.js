import { addDays, getIsoDate } from '../../src/tools/dates'
import { createInspectionSteps, PHOTO_URL_PATTERN } from '../inspectionSteps'
import { expect, goOffline, goOnline, test } from '../support/screenshots'
import { captureLoadStates, captureOffline } from './captureLoadStates'

const LONG_NAME = 'Alexandria Park-Montgomery, assistant fire safety manager 2F'
const RECEIVER_RESULTS = ['pass', 'fail', 'pass', 'pass', 'pass', 'na', 'pass', 'pass']
const SAMPLE_TEXT = {
  en: {
    action: 'Contractor booked for Tuesday',
    note: 'Zone 17 shows an open circuit since the kitchen refit.'
  },
  ko: { action: '화요일 관리업체 방문 예정', note: '주방 공사 이후 17번 구역에 단선 표시가 있습니다.' }
}

function fileRecord({ user, site, t }, ageDays, failCount) {
  const itemKeys = ['receiverSwitches', 'receiverPower', 'detectors', 'extinguishers', 'pumps']
  return user.api.post('/inspections', {
    id: crypto.randomUUID(),
    siteId: site.id,
    date: addDays(getIsoDate(Date.now(), 'Asia/Seoul'), -ageDays),
    items: itemKeys.map((key, index) => ({
      label: t(`inspections.templates.items.${key}`),
      result: index < failCount ? 'fail' : 'pass'
    }))
  })
}

test('inspection list without data', async ({ signedInPage: page, site, t, capture }) => {
  const { openList } = createInspectionSteps({ page, site, t })
  await captureLoadStates(
    { page, t, capture },
    { name: 'inspections', urlPattern: /\/inspections\?/, openScreen: openList }
  )
  await expect(page.getByText(t('inspections.list.emptyTitle'))).toBeVisible()
  await capture('inspections/empty')
})

test('inspection list with records', async ({ signedInPage: page, backend, site, manager, t, capture }) => {
  const member = await backend.createUser({ site, displayName: LONG_NAME })
  await fileRecord({ user: manager, site, t }, 0, 1)
  await fileRecord({ user: manager, site, t }, 3, 0)
  await fileRecord({ user: member, site, t }, 31, 0)
  for (const ageDays of [61, 122, 153]) await fileRecord({ user: manager, site, t }, ageDays, 2)
  const steps = createInspectionSteps({ page, site, t })

  await steps.openList()
  await expect(page.getByText(LONG_NAME)).toBeVisible()
  await capture('inspections/list')
  await captureOffline({ page, t, capture }, 'inspections')
  await steps.pressButton('inspections.new')
  await capture('inspections/templates')
  await steps.pressButton('common.close')
  await page.getByText(LONG_NAME).click()
  await capture('inspections/detail-other-member')
})

test('inspection form errors and draft', async ({ signedInPage: page, site, t, capture }) => {
  const steps = createInspectionSteps({ page, site, t })
  await steps.openList()
  await steps.startInspection('inspections.start.blank')
  await steps.pressButton('inspections.form.save')
  await expect(page.getByText(t('inspections.form.resultRequired'))).toBeVisible()
  await capture('inspections/form-errors')
  await steps.pressButton('inspections.form.date')
  await capture('inspections/date-picker')
  await steps.pressButton('common.close')
  await steps.selectResults(['pass'])
  await steps.pressButton('common.back')
  await expect(steps.getButton('inspections.list.draft')).toBeVisible()
  await capture('inspections/draft')
})

test('inspection from the form to the report', async ({ signedInPage: page, site, language, t, capture }) => {
  test.slow()
  const steps = createInspectionSteps({ page, site, t })
  const getField = (key) => page.getByRole('textbox', { name: t(key) })
  await steps.openList()
  await expect(page.getByText(t('inspections.list.emptyTitle'))).toBeVisible()
  await goOffline(page)

  await steps.startInspection('inspections.templates.names.receiver')
  await steps.selectResults(RECEIVER_RESULTS.slice(0, 2))
  await getField('inspections.form.action').fill(SAMPLE_TEXT[language].action)
  await capture('inspections/form')
  await steps.selectResults(RECEIVER_RESULTS)
  await steps.choosePhotos(6)
  await expect(page.getByText(t('inspections.photos.errors.limit', { limit: 5 }))).toBeVisible()
  await getField('inspections.note').fill(SAMPLE_TEXT[language].note)
  await capture('inspections/form-photos')
  await steps.pressButton('inspections.form.save')
  await expect(steps.getButton('inspections.sync.waiting')).toBeVisible()
  await capture('inspections/waiting')

  const uploadRoute = new Promise((resolve) => page.route(PHOTO_URL_PATTERN, resolve, { times: 1 }))
  await goOnline(page)
  await uploadRoute
  await capture('inspections/sending')
  const headers = { 'Access-Control-Allow-Origin': '*' }
  await (await uploadRoute).fulfill({ status: 413, json: { code: 'payload_too_large' }, headers })
  await steps.pressButton('inspections.sync.refused')
  await capture('inspections/refused')

  await steps.pressButton('inspections.sync.resend')
  await expect(steps.getButton('inspections.report.share')).toBeVisible()
  await capture('inspections/detail')
  await steps.pressButton('inspections.photos.position', { photoNumber: 2, photoCount: 5 })
  await capture('inspections/gallery')
  await steps.pressButton('common.close')
  await steps.pressButton('inspections.detail.delete.label')
  await capture('inspections/delete')
  await steps.pressButton('common.cancel')
  await steps.pressButton('inspections.report.share')
  await capture('inspections/report')
})
