import { screen, waitFor } from '@testing-library/react-native'
import { Linking } from 'react-native'

import {
  buildInspection,
  enterText,
  openForm,
  openValidForm,
  pressButton,
  renderInspections,
  saveRecord,
  selectResult
} from '../../../dev/testing/inspections'

async function choosePhotos({ services }, uris) {
  services.photos.pickPhotos.mockResolvedValueOnce(uris)
  await pressButton('Choose')
}

describe('checklist', () => {
  test.each([
    [/Monthly duty record/, 12],
    [/Receiver function check/, 8],
    [/After a non-fire alarm/, 7]
  ])('%s starts with %i items without a result', async (templateName, itemCount) => {
    await openForm(templateName)
    expect(screen.getAllByRole('radio', { checked: false })).toHaveLength(itemCount * 3)
  })

  test("copies the last record's items without their results", async () => {
    await openForm(/Same as the last record/, { records: [buildInspection()] })
    expect(screen.getByText('Battery test')).toBeOnTheScreen()
    expect(screen.getByText('0 of 3 checked')).toBeOnTheScreen()
  })

  test('requires a result for every item', async () => {
    await openForm(/After a non-fire alarm/)
    await selectResult('Pass · Cause removed')
    await pressButton('Save inspection')
    expect(await screen.findAllByText('Choose a result.')).toHaveLength(6)
  })

  test('does not save without an item', async () => {
    await openForm(/Blank checklist/)
    await pressButton('Remove Item 1')
    await pressButton('Save inspection')
    expect(screen.getByText('Add at least one item.')).toBeOnTheScreen()
  })

  test('removing an item keeps the results of the others', async () => {
    const app = await openValidForm()
    await pressButton('Add item')
    await enterText('Item 2', 'Valve')
    await selectResult('Fail · Valve')
    await pressButton('Remove Pump')
    await pressButton('Remove')
    expect((await saveRecord(app)).items).toMatchObject([{ label: 'Valve', result: 'fail' }])
  })

  test('drops the action of an item that no longer fails', async () => {
    const app = await openValidForm()
    await selectResult('Fail · Pump')
    await enterText('Action taken (optional)', 'Called the contractor')
    await selectResult('Pass · Pump')
    expect((await saveRecord(app)).items).toMatchObject([{ action: '' }])
  })
})

describe('note', () => {
  test('accepts 1,000 decomposed Korean syllables', async () => {
    const note = '한'.repeat(1000)
    const app = await openValidForm()
    await enterText('Note', note.normalize('NFD'))
    expect((await saveRecord(app)).note).toBe(note)
  })

  test('refuses 1,001 characters', async () => {
    await openValidForm()
    await enterText('Note', '한'.repeat(1001))
    await pressButton('Save inspection')
    expect(await screen.findByText('Shorten this to 1000 characters.')).toBeOnTheScreen()
  })
})

describe('photos', () => {
  test('refuses a non-image and keeps the other photos', async () => {
    await choosePhotos(await openValidForm(), ['1.jpg', 'manual.pdf', '2.jpg'])
    expect(screen.getByText(/it isn't a picture/)).toBeOnTheScreen()
    expect(screen.getByText('2 of 5')).toBeOnTheScreen()
  })

  test('refuses a sixth photo and keeps five', async () => {
    await choosePhotos(await openValidForm(), ['1.jpg', '2.jpg', '3.jpg', '4.jpg', '5.jpg', '6.jpg'])
    expect(screen.getByText(/holds 5 photos/)).toBeOnTheScreen()
    expect(screen.getByText('5 of 5')).toBeOnTheScreen()
  })

  test('deletes the file of a removed photo', async () => {
    const app = await openValidForm()
    await choosePhotos(app, ['1.jpg', '2.jpg'])
    await pressButton('Remove photo 1')
    await waitFor(() => expect(app.services.photos.storedIds.size).toBe(1))
  })

  test('links to Settings when the camera permission is denied', async () => {
    const { services } = await openValidForm()
    services.photos.pickPhotos.mockRejectedValueOnce({ code: 'permission' })
    await pressButton('Take photo')
    await pressButton(/Tap to open Settings/)
    expect(Linking.openSettings).toHaveBeenCalled()
  })
})

test("keeps the form open when the phone's storage is full", async () => {
  const { services } = await openValidForm({ isOffline: true })
  jest.spyOn(services.secureStorage, 'setItem').mockRejectedValue(new Error('ENOSPC'))
  await pressButton('Save inspection')
  expect(await screen.findByText(/Couldn't save on this phone/)).toBeOnTheScreen()
  expect(screen.getByLabelText('Item 1')).toHaveDisplayValue('Pump')
})

describe('draft', () => {
  test('survives a restart with its results, note and photos', async () => {
    const app = await openValidForm()
    await enterText('Note', 'Pump room')
    await choosePhotos(app, ['1.jpg'])

    const restartedApp = await renderInspections({ services: app.services })
    await pressButton(/Continue draft/)

    expect(await saveRecord(restartedApp)).toMatchObject({
      items: [{ label: 'Pump', result: 'pass' }],
      note: 'Pump room',
      photoDetails: [expect.anything()]
    })
  })

  test('is not created for an untouched form', async () => {
    await openForm(/Monthly duty record/)
    await pressButton('Back')
    await screen.findByText('No inspections yet')
    expect(screen.queryByText('Continue draft')).toBeNull()
  })

  test('is removed when the record is saved', async () => {
    await saveRecord(await openValidForm())
    expect(screen.queryByText('Continue draft')).toBeNull()
  })

  test('can be discarded from the list', async () => {
    await openValidForm()
    await pressButton('Back')
    await pressButton('Discard draft')
    await pressButton('Discard')
    expect(screen.queryByText('Continue draft')).toBeNull()
  })
})
