import { test as baseTest } from '@playwright/test'

import { createBackend } from './backend'
import { createMailbox } from './mailbox'
import { signIn } from './session'
import { startStack } from './stack'
import { loadTranslations } from './translations'

export { expect } from '@playwright/test'
export { goOffline, goOnline } from './network'
export { signIn }

export const test = baseTest.extend({
  serverKind: ['real', { scope: 'worker', option: true }],

  stackDetails: [
    async ({ serverKind }, use) => {
      const { details, stopStack } = await startStack(serverKind)
      await use(details)
      await stopStack()
    },
    { scope: 'worker', timeout: 180_000 }
  ],

  mailbox: [({ stackDetails }, use) => use(createMailbox(stackDetails.mailUrl)), { scope: 'worker' }],

  baseURL: ({ stackDetails }, use) => use(stackDetails.previewUrl),

  backend: async ({ stackDetails }, use) => {
    const backend = createBackend(stackDetails)
    await use(backend)
    await backend.disconnectGateways()
  },

  site: async ({ backend }, use) => use(await backend.createSite()),

  manager: async ({ backend, site }, use) =>
    use(await backend.createUser({ site, role: 'manager', displayName: 'Kim Minjun' })),

  signedInPage: async ({ page, manager }, use) => {
    await signIn(page, manager)
    await use(page)
  },

  openSecondPage: async ({ browser }, use) => {
    const contexts = []
    await use(async (user) => {
      const context = await browser.newContext()
      contexts.push(context)
      const page = await context.newPage()
      await signIn(page, user)
      return page
    })
    await Promise.all(contexts.map((context) => context.close()))
  },

  language: ({ locale }, use) => use(new Intl.Locale(locale).language),

  t: async ({ language }, use) => use(await loadTranslations(language))
})
