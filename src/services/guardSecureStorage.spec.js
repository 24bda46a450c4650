import { createMemoryStorage } from '../../dev/testing/createTestServices'
import { advanceTime, setAppState } from '../../dev/testing/device'
import { guardSecureStorage } from './guardSecureStorage'

jest.useFakeTimers()

test('retries a failed read instead of reporting an absent value', async () => {
  const getItem = jest
    .fn()
    .mockRejectedValueOnce(new Error('Keychain is locked.'))
    .mockResolvedValue('token-1')
  const value = guardSecureStorage({ getItem }).getItem('sessionToken')
  await advanceTime(1000)
  expect(await value).toBe('token-1')
})

test('delays a write until the app is active', async () => {
  const storage = createMemoryStorage()
  await setAppState('background')
  guardSecureStorage(storage).setItem('sessionToken', 'token-1')
  await advanceTime(1000)
  const valueInBackground = await storage.getItem('sessionToken')
  await setAppState('active')
  expect([valueInBackground, await storage.getItem('sessionToken')]).toEqual([null, 'token-1'])
})
