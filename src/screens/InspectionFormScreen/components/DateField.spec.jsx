import { screen } from '@testing-library/react-native'

import { openValidForm, pressButton, saveRecord } from '../../../../dev/testing/inspections'

// Times only increase through this file: the cache persister would wait out a backward step.
const setTime = (isoTime) => jest.spyOn(Date, 'now').mockReturnValue(Date.parse(isoTime))
afterAll(() => Date.now.mockRestore())

test.each(['00:30', '08:59'])("defaults to the site's date at %s in Seoul", async (time) => {
  setTime(`2025-01-10T${time}+09:00`)
  const app = await openValidForm()
  expect((await saveRecord(app)).date).toBe('2025-01-10')
})

test('sends the picked date', async () => {
  setTime('2025-01-11T00:30+09:00')
  const app = await openValidForm()
  await pressButton(/Inspection date/)
  await pressButton('2025-01-08')
  expect((await saveRecord(app)).date).toBe('2025-01-08')
})

test('offers no date in the future', async () => {
  setTime('2025-01-12T12:00+09:00')
  await openValidForm()
  await pressButton(/Inspection date/)
  expect(screen.getByRole('button', { name: '2025-01-12' })).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: '2025-01-13' })).toBeNull()
})
