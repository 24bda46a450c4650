import { onlineManager } from '@tanstack/react-query'
import createClient from 'openapi-fetch'

import { ApiError } from './ApiError'

const REQUEST_TIMEOUT_MS = 15_000
const UPLOAD_TIMEOUT_MS = 120_000
const PROXY_SIZE_REFUSAL = { code: 'payload_too_large', detail: 'A proxy refused the request body size.' }

function reportUnreachable(request, detail) {
  // An upload can fail on a link that still carries a confirmation, so it must not disable Confirm.
  if (!request.isUpload) onlineManager.setOnline(false)
  return new ApiError(0, { code: 'network', detail })
}

async function sendRequest(fetch, request) {
  const controller = new AbortController()
  const abortRequest = () => controller.abort()
  const timer = setTimeout(abortRequest, request.isUpload ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS)
  request.signal?.addEventListener('abort', abortRequest)
  try {
    return await fetch(request, { signal: controller.signal })
  } catch (error) {
    // A request that its caller cancelled says nothing about the connection.
    if (request.signal?.aborted) throw error
    throw reportUnreachable(request, `${request.method} request failed: ${error.message}`)
  } finally {
    clearTimeout(timer)
  }
}

/**
 * Creates the HTTP client. Its calls resolve to `{ data }` or throw an ApiError, and every outcome
 * updates `onlineManager`: the app is online exactly when the server answers. A call that passes
 * `isUpload: true` has a longer timeout, and its failure leaves the app online.
 *
 * @returns {import('openapi-fetch').Client<import('./schema').paths>}
 */
export function createApiClient({ baseUrl, fetch, getToken, onUnauthorized }) {
  async function fetchAuthenticated(request) {
    const token = getToken()
    if (token) request.headers.set('Authorization', `Bearer ${token}`)

    const response = await sendRequest(fetch, request)
    if (token !== getToken()) {
      throw new ApiError(401, { code: 'unauthorized', detail: 'The session changed during the request.' })
    }
    if (response.ok) {
      onlineManager.setOnline(true)
      return response
    }

    // An error without the API's body comes from a proxy or a captive portal.
    const body = await response.json().catch(() => (response.status === 413 ? PROXY_SIZE_REFUSAL : null))
    if (!body?.code) throw reportUnreachable(request, `Status ${response.status} did not come from the API.`)

    onlineManager.setOnline(true)
    if (response.status === 401 && token) onUnauthorized()
    throw new ApiError(response.status, body)
  }

  return createClient({ baseUrl, fetch: fetchAuthenticated })
}
