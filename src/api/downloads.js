import { useMutation } from '@tanstack/react-query'
import { createQuerySerializer } from 'openapi-fetch'

import { useRuntime } from '../services/context'
import { ApiError } from './ApiError'

const ERROR_CODES_BY_STATUS = { 0: 'network', 404: 'not_found' }

const serializeQuery = createQuerySerializer()

/**
 * Downloads a file from the API and opens the share sheet.
 * Mutation variables: `{ path, query, fileName, mimeType }`.
 */
export function useShareDownload() {
  const { services, session } = useRuntime()
  return useMutation({
    async mutationFn({ path, query, ...file }) {
      const token = session.getToken()
      const url = `${services.config.apiUrl}${path}?${serializeQuery(query)}`
      try {
        await services.sharing.shareDownload({ url, headers: { Authorization: `Bearer ${token}` }, ...file })
      } catch ({ status = 0, message }) {
        if (status === 401 && token === session.getToken()) await session.endSession('expired')
        throw new ApiError(status, { code: ERROR_CODES_BY_STATUS[status], detail: message })
      }
    }
  })
}
