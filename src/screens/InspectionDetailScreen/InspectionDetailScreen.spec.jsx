import { fireEvent, screen } from '@testing-library/react-native'

import { createErrorResponse } from '../../../dev/testing'
import { buildInspection, buildPhoto, pressButton, renderInspections } from '../../../dev/testing/inspections'

async function openRecord(overrides, options) {
  const app = await renderInspections({ records: [buildInspection(overrides)], ...options })
  await pressButton(/Sent$/)
  return app
}

async function editNote(note) {
  await pressButton('Edit')
  fireEvent.changeText(screen.getByLabelText('Note'), note)
}

test('lists failed items first', async () => {
  await openRecord()
  expect(screen.getAllByRole('listitem')[0]).toHaveTextContent(/Battery test.*Battery ordered.*Fail/)
})

test("says when the record was edited, in the site's time zone", async () => {
  await openRecord({ editedAt: '2025-03-15T01:30:00Z' })
  expect(screen.getByText(/Edited 15 Mar 2025, 10:30/)).toBeOnTheScreen()
})

test('hides Edit and Delete from another member', async () => {
  await openRecord({ performedBy: 'user-2' })
  expect(screen.getByRole('button', { name: 'Share PDF' })).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: /Edit|Delete/ })).toBeNull()
})

test('disables Edit and Delete of a sent record while offline', async () => {
  const { setOffline } = await openRecord()
  await setOffline(true)
  await screen.findByText(/Reconnect to change a sent record/)
  expect(screen.getAllByRole('button', { name: /Edit|Delete/, disabled: true })).toHaveLength(2)
})

test('shows an edit once it is saved', async () => {
  await openRecord()
  await editNote('Battery replaced')
  await pressButton('Save inspection')
  expect(await screen.findByText('Battery replaced')).toBeOnTheScreen()
})

test('replaces a photo of a sent record', async () => {
  const { server, services } = await openRecord({
    photoDetails: [buildPhoto('photo-1'), buildPhoto('photo-2')]
  })
  services.photos.pickPhotos.mockResolvedValueOnce(['new.jpg'])
  await pressButton('Edit')
  await pressButton('Remove photo 1')
  await pressButton('Take photo')
  await pressButton('Save inspection')
  await screen.findByText(/Edited/)
  expect(server.records.get('inspection-1').photoDetails).toMatchObject([
    { id: 'photo-2' },
    expect.anything()
  ])
})

test('keeps the input when an edit fails', async () => {
  const handlers = { 'PUT /inspections/{inspection_id}': createErrorResponse(500, 'internal_error') }
  await openRecord({}, { handlers })
  await editNote('Battery replaced')
  await pressButton('Save inspection')
  await screen.findByText(/Something went wrong/)
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Battery replaced')
})

test('asks before discarding an unsaved edit', async () => {
  await openRecord()
  await editNote('Battery replaced')
  await pressButton('Back')
  expect(await screen.findByText('Discard what you entered?')).toBeOnTheScreen()
})

test('edits an unsent record while offline', async () => {
  const { queueInspection } = await renderInspections({ isOffline: true })
  await queueInspection()
  await pressButton(/Waiting to send$/)
  await editNote('Battery replaced')
  await pressButton('Save inspection')
  expect(await screen.findByText('Battery replaced')).toBeOnTheScreen()
})

test('deletes the record after a confirmation', async () => {
  const { server } = await openRecord()
  await pressButton('Delete inspection')
  await pressButton('Delete')
  await screen.findByText('No inspections yet')
  expect(server.records.size).toBe(0)
})

test('says so when the record has been deleted elsewhere', async () => {
  const handlers = { 'GET /inspections/{inspection_id}': createErrorResponse(404, 'not_found') }
  await openRecord({}, { handlers })
  expect(await screen.findByText('No longer available')).toBeOnTheScreen()
})

test('opens the gallery at the pressed photo', async () => {
  await openRecord({ photoDetails: [buildPhoto('photo-1'), buildPhoto('photo-2')] })
  await pressButton('Photo 2 of 2')
  expect(screen.getByRole('heading', { name: 'Photo 2 of 2' })).toBeOnTheScreen()
})

test('shares the report in the chosen language', async () => {
  const { services } = await openRecord()
  await pressButton('Share PDF')
  fireEvent.press(await screen.findByRole('radio', { name: /한국어/ }))
  await pressButton('Share')
  expect(services.sharing.shareDownload.mock.lastCall[0]).toMatchObject({
    url: 'https://api.test/inspections/inspection-1/report?language=ko',
    fileName: '점검기록 Hanbit Tower 2025-03-14.pdf'
  })
})

test('shows a failed report download', async () => {
  const { services } = await openRecord()
  services.sharing.shareDownload.mockRejectedValueOnce(new Error('Timeout'))
  await pressButton('Share PDF')
  await pressButton('Share')
  expect(await screen.findByText(/Can't reach the server/)).toBeOnTheScreen()
})
