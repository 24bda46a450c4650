import { expect } from '@playwright/test'

import { createJsonClient } from './jsonClient'

export function createMailbox(mailUrl) {
  const mailApi = createJsonClient(mailUrl)
  const readMessageIds = new Set()

  /** Resolves to the oldest message to `recipient` that no earlier call has returned. */
  async function waitForMessage(recipient) {
    async function findUnreadMessage() {
      const messages = await mailApi.get('/api/messages')
      return messages.find((message) => message.recipient === recipient && !readMessageIds.has(message.id))
    }

    await expect.poll(findUnreadMessage, `a message to ${recipient}`).toBeDefined()
    const message = await findUnreadMessage()
    readMessageIds.add(message.id)
    return message
  }

  const waitForLoginCode = async (recipient) => (await waitForMessage(recipient)).loginCode

  return { waitForMessage, waitForLoginCode }
}
