import { act, screen, waitFor } from '@testing-library/react-native'

import { createErrorResponse, USER } from '../../dev/testing'
import { PHOTO_UPLOAD_ROUTE, pressButton, renderInspections } from '../../dev/testing/inspections'
import { selectUnsentInspectionCount } from '../store/inspections'

const PHOTO_IDS = ['photo-1', 'photo-2', 'photo-3']

const findRow = (syncState) => screen.findByRole('button', { name: new RegExp(`${syncState}$`) })
const countUnsent = ({ runtime }) => selectUnsentInspectionCount(runtime.store.getState())
const readStorage = (storage) => [...storage.values.values()].join()

/** Makes the server apply the next request of `route`, and drops the connection before it responds. */
function dropNextResponse({ api, server, socket }, route) {
  api.setHandler(route, (request) => {
    server.handlers[route](request)
    api.setHandler(route, server.handlers[route])
    api.isOffline = true
    socket.isOffline = true
    throw new TypeError('Network request failed')
  })
}

/** Holds requests of `route` until the returned function is called. */
function suspendRoute({ api, server }, route) {
  let resumeRoute
  const resumption = new Promise((resolve) => (resumeRoute = resolve))
  api.setHandler(route, (request) => resumption.then(() => server.handlers[route](request)))
  return () => act(async () => resumeRoute())
}

async function renderWithUnsentRecord() {
  const app = await renderInspections({ isOffline: true })
  await app.queueInspection({ note: 'Pump room', photoIds: PHOTO_IDS })
  return app
}

describe('sending', () => {
  test('sends a queued record on reconnect', async () => {
    const { setOffline } = await renderWithUnsentRecord()
    await setOffline(false)
    expect(await findRow('Sent')).toBeOnTheScreen()
  })

  test('sends a queued record after a restart', async () => {
    const { services } = await renderWithUnsentRecord()
    const { server } = await renderInspections({ services })
    await findRow('Sent')
    expect(server.records.get('inspection-1').photoDetails.map(({ id }) => id)).toEqual(PHOTO_IDS)
  })

  test('deletes the photo files once they are sent', async () => {
    const { services, setOffline } = await renderWithUnsentRecord()
    await setOffline(false)
    await waitFor(() => expect(services.photos.storedIds.size).toBe(0))
  })

  test('shows which photo is being uploaded', async () => {
    const app = await renderInspections()
    const resumeUploads = suspendRoute(app, PHOTO_UPLOAD_ROUTE)
    await app.queueInspection({ photoIds: PHOTO_IDS })
    expect(await screen.findByText('Sending photo 1 of 3')).toBeOnTheScreen()
    await resumeUploads()
  })

  test('sends an edit that was saved during the upload', async () => {
    const app = await renderInspections()
    const resumeUploads = suspendRoute(app, PHOTO_UPLOAD_ROUTE)
    await app.queueInspection({ photoIds: PHOTO_IDS })
    await app.queueInspection({ photoIds: ['photo-2'], note: 'Edited' })
    await resumeUploads()
    await findRow('Sent')
    expect(app.server.records.get('inspection-1')).toMatchObject({
      note: 'Edited',
      photoDetails: [{ id: 'photo-2' }]
    })
  })

  test('keeps a record queued after a server error', async () => {
    const handlers = { 'POST /inspections': createErrorResponse(503, 'database_unavailable') }
    const { api, queueInspection } = await renderInspections({ handlers })
    await queueInspection()
    await waitFor(() => expect(api.getRequests('POST /inspections')).not.toEqual([]))
    expect(await findRow('Waiting to send')).toBeOnTheScreen()
  })
})

describe('after a lost response', () => {
  async function renderWithLostResponse(route) {
    const app = await renderInspections()
    dropNextResponse(app, route)
    await app.queueInspection({ photoIds: PHOTO_IDS })
    await screen.findByText(/^Offline/)
    return app
  }

  test('uploads no photo twice', async () => {
    const { api, setOffline } = await renderWithLostResponse(PHOTO_UPLOAD_ROUTE)
    await setOffline(false)
    await findRow('Sent')
    expect(api.getRequests(PHOTO_UPLOAD_ROUTE)).toHaveLength(PHOTO_IDS.length)
  })

  test('does not mark the record as edited', async () => {
    const { server, setOffline } = await renderWithLostResponse('POST /inspections')
    await setOffline(false)
    await findRow('Sent')
    expect([...server.records.values()]).toMatchObject([{ editedAt: null }])
  })

  test('applies a later edit to the stored record', async () => {
    const { server, queueInspection, setOffline } = await renderWithLostResponse('POST /inspections')
    await queueInspection({ note: 'Edited offline' })
    await setOffline(false)
    await findRow('Sent')
    expect([...server.records.values()]).toMatchObject([{ note: 'Edited offline' }])
  })

  test('deletes the stored record when the user discards it', async () => {
    const { server, setOffline } = await renderWithLostResponse('POST /inspections')
    await pressButton(/Waiting to send/)
    await pressButton('Discard inspection')
    await pressButton('Discard')
    await setOffline(false)
    await waitFor(() => expect(server.records.size).toBe(0))
  })
})

describe('refusals', () => {
  test.each([
    [422, 'invalid_request', {}, /Photo 1 isn't a usable picture/],
    [413, 'payload_too_large', {}, /Photo 1 is too large/],
    [422, 'too_many_photos', { maxPhotoCount: 5 }, /An inspection holds 5 photos/]
  ])('shows the reason for a photo refused with %i %s', async (status, code, values, expected) => {
    const handlers = { [PHOTO_UPLOAD_ROUTE]: createErrorResponse(status, code, values) }
    const { queueInspection } = await renderInspections({ handlers })
    await queueInspection({ photoIds: PHOTO_IDS })
    await pressButton(/Needs fixing/)
    expect(await screen.findByText(expected)).toBeOnTheScreen()
  })

  test('shows the reason for a refused date', async () => {
    const refusal = createErrorResponse(422, 'invalid_request', { fields: [{ field: 'date' }] })
    const { queueInspection } = await renderInspections({ handlers: { 'POST /inspections': refusal } })
    await queueInspection()
    await pressButton(/Needs fixing/)
    expect(await screen.findByText(/The date is in the future/)).toBeOnTheScreen()
  })

  async function renderWithMissingPhoto() {
    const app = await renderWithUnsentRecord()
    app.services.photos.storedIds.delete('photo-2')
    return app
  }

  test('sends the records behind a refused one', async () => {
    const { queueInspection, setOffline } = await renderWithMissingPhoto()
    await queueInspection({ id: 'inspection-2' })
    await setOffline(false)
    expect(await findRow('Sent')).toBeOnTheScreen()
    expect(await findRow('Needs fixing')).toBeOnTheScreen()
  })

  test('sends a refused record once it is fixed', async () => {
    const app = await renderWithMissingPhoto()
    await app.setOffline(false)
    await pressButton(/Needs fixing/)
    await pressButton('Edit')
    await pressButton('Remove photo 2')
    await pressButton('Save inspection')
    await waitFor(() => expect(countUnsent(app)).toBe(0))
    expect(app.server.records.get('inspection-1').photoDetails).toMatchObject([
      { id: 'photo-1' },
      { id: 'photo-3' }
    ])
  })
})

describe('when the session ends', () => {
  async function renderWithExpiredSession() {
    const app = await renderWithUnsentRecord()
    app.api.setHandler('POST /inspections', createErrorResponse(401, 'unauthorized'))
    await app.setOffline(false)
    await screen.findByRole('button', { name: 'Send code' })
    return app
  }

  test('unsent records stay in encrypted storage only', async () => {
    const { services } = await renderWithExpiredSession()
    expect(readStorage(services.secureStorage)).toContain('Pump room')
    expect(readStorage(services.storage)).not.toContain('Pump room')
  })

  test('the same account sends its records after signing in again', async () => {
    const { services } = await renderWithExpiredSession()
    const { server } = await renderInspections({ services })
    await findRow('Sent')
    expect(server.records.get('inspection-1').photoDetails).toHaveLength(PHOTO_IDS.length)
  })

  test('another account erases the records and their photos', async () => {
    const app = await renderWithExpiredSession()
    await act(() => app.runtime.session.startSession({ token: 'token-2', user: { ...USER, id: 'user-2' } }))
    await waitFor(() => expect(app.services.photos.storedIds.size).toBe(0))
    expect(readStorage(app.services.secureStorage)).not.toContain('Pump room')
  })

  test('Sign out warns about unsent records', async () => {
    const { services } = await renderWithUnsentRecord()
    await renderInspections({ services, isOffline: true, route: ['Tabs', { screen: 'More' }] })
    await pressButton(/Sign out/)
    expect(await screen.findByText("1 inspection hasn't been sent and will be erased.")).toBeOnTheScreen()
  })

  test('signing out erases the records and their photos', async () => {
    const { runtime, services } = await renderWithUnsentRecord()
    await act(() => runtime.session.endSession('signedOut'))
    expect(services.photos.storedIds.size).toBe(0)
    expect(readStorage(services.secureStorage)).not.toContain('Pump room')
  })
})
