import { onlineManager } from '@tanstack/react-query'

import { createErrorResponse, createFakeApi } from '../../dev/testing/createFakeApi'
import { createApiClient } from './client'

jest.useFakeTimers()

function createClient(handler) {
  const session = { token: 'token-1', onUnauthorized: jest.fn() }
  const { fetch } = createFakeApi({ 'GET /me': handler })
  const api = createApiClient({
    baseUrl: 'https://api.test',
    fetch,
    getToken: () => session.token,
    onUnauthorized: session.onUnauthorized
  })
  return { session, requestUser: (options) => api.GET('/me', options).catch((error) => error) }
}

const withholdResponse = () => new Promise(() => {})

beforeEach(() => onlineManager.setOnline(true))

test('fails a request after 15 s without a response', async () => {
  const result = createClient(withholdResponse).requestUser()
  await jest.advanceTimersByTimeAsync(15_000)
  expect(await result).toMatchObject({ code: 'network' })
})

test("marks the app offline on a proxy's error page", async () => {
  await createClient(new Response('<h1>Bad Gateway</h1>', { status: 502 })).requestUser()
  expect(onlineManager.isOnline()).toBe(false)
})

test('stays online when an upload times out', async () => {
  const result = createClient(withholdResponse).requestUser({ isUpload: true })
  await jest.advanceTimersByTimeAsync(120_000)
  await result
  expect(onlineManager.isOnline()).toBe(true)
})

test("reports a proxy's size limit as a refusal", async () => {
  const error = await createClient(new Response('<h1>Too Large</h1>', { status: 413 })).requestUser()
  expect(error).toMatchObject({ status: 413, code: 'payload_too_large' })
})

test('marks the app online on a refusal from the API', async () => {
  onlineManager.setOnline(false)
  await createClient(createErrorResponse(404, 'not_found')).requestUser()
  expect(onlineManager.isOnline()).toBe(true)
})

test('stays online when the caller cancels a request', async () => {
  const controller = new AbortController()
  const result = createClient(withholdResponse).requestUser({ signal: controller.signal })
  await jest.advanceTimersByTimeAsync(100)
  controller.abort()
  await result
  expect(onlineManager.isOnline()).toBe(true)
})

test("keeps the session on a proxy's 401", async () => {
  const { session, requestUser } = createClient(new Response('Log in to this network', { status: 401 }))
  await requestUser()
  expect(session.onUnauthorized).not.toHaveBeenCalled()
})

test("keeps a new session on the previous session's late 401", async () => {
  const { session, requestUser } = createClient(() => {
    session.token = 'token-2'
    return createErrorResponse(401, 'unauthorized')
  })
  await requestUser()
  expect(session.onUnauthorized).not.toHaveBeenCalled()
})
