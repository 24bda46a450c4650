import { act, fireEvent, screen } from '@testing-library/react-native'

import { inspectionQueued } from '../../src/store/inspections'
import { extractContent } from '../../src/tools/inspections'
import { createErrorResponse } from './createFakeApi'
import { buildPage, SITE, USER } from './fixtures'
import { renderApp } from './renderApp'

export const PHOTO_UPLOAD_ROUTE = 'PUT /inspections/{inspection_id}/photos/{photo_id}'

export function buildInspection(overrides) {
  return {
    id: 'inspection-1',
    siteId: SITE.id,
    performedBy: USER.id,
    performerName: USER.displayName,
    date: '2025-03-14',
    items: [
      { label: 'Mains lamp lit', result: 'pass' },
      { label: 'Battery test', result: 'fail', action: 'Battery ordered' },
      { label: 'Exit lights lit', result: 'pass' }
    ],
    note: '',
    photoDetails: [],
    createdAt: '2025-03-14T05:00:00Z',
    editedAt: null,
    ...overrides
  }
}

export function buildPhoto(id) {
  return { id, url: `https://api.test/${id}.jpg`, thumbnailUrl: `https://api.test/${id}-thumbnail.jpg` }
}

/** Handlers of the inspection routes over the in-memory map `records`. */
export function createInspectionServer(initialRecords = []) {
  const records = new Map(initialRecords.map((record) => [record.id, record]))

  const withRecord = (handleRecord) => (request) => {
    const [, , id, , photoId] = request.pathname.split('/')
    if (!records.has(id)) return createErrorResponse(404, 'not_found')
    return handleRecord(records.get(id), { ...request, photoId })
  }

  const handlers = {
    'GET /inspections': () => buildPage([...records.values()]),
    'POST /inspections': ({ body }) => {
      if (!records.has(body.id)) records.set(body.id, buildInspection(body))
      return records.get(body.id)
    },
    'GET /inspections/{inspection_id}': withRecord((record) => record),
    'PUT /inspections/{inspection_id}': withRecord((record, { body }) =>
      Object.assign(record, body, { editedAt: new Date().toISOString() })
    ),
    'DELETE /inspections/{inspection_id}': withRecord((record) => void records.delete(record.id)),
    [PHOTO_UPLOAD_ROUTE]: withRecord((record, { photoId }) => {
      record.photoDetails.push(buildPhoto(photoId))
      return record
    }),
    'DELETE /inspections/{inspection_id}/photos/{photo_id}': withRecord((record, { photoId }) => {
      record.photoDetails = record.photoDetails.filter(({ id }) => id !== photoId)
    })
  }
  return { records, handlers }
}

/** Opens the site's Inspections screen. `handlers` override those of `server`. */
export async function renderInspections({
  records,
  server = createInspectionServer(records),
  handlers,
  ...options
} = {}) {
  const route = ['Inspections', { siteId: SITE.id }]
  const app = await renderApp({ handlers: { ...server.handlers, ...handlers }, route, ...options })

  function queueInspection(overrides) {
    const content = extractContent(buildInspection(overrides))
    content.photoIds.forEach((photoId) => app.services.photos.storedIds.add(photoId))
    return act(async () => void app.runtime.store.dispatch(inspectionQueued(content)))
  }

  return { ...app, server, queueInspection }
}

export async function pressButton(name) {
  const button = await screen.findByRole('button', { name, disabled: false })
  await act(async () => fireEvent.press(button))
}

export async function openForm(templateName, options) {
  const app = await renderInspections(options)
  await pressButton('New inspection')
  await pressButton(templateName)
  return app
}

export const selectResult = (name) => act(async () => fireEvent.press(screen.getByRole('radio', { name })))
export const enterText = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text))

export async function openValidForm(options) {
  const app = await openForm(/Blank checklist/, options)
  await enterText('Item 1', 'Pump')
  await selectResult('Pass · Pump')
  return app
}

export async function saveRecord({ server }) {
  await pressButton('Save inspection')
  await screen.findByRole('button', { name: /Sent$/ })
  return [...server.records.values()][0]
}
