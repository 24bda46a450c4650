import { useMutation, useQuery } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import { useRuntime } from '../services/context'
import { userUpdated } from '../store/session'
import { queryKeys } from './queryKeys'

export function useRequestLoginCode() {
  const { api } = useRuntime()
  const { language } = useTranslation().i18n
  return useMutation({ mutationFn: (email) => api.POST('/auth/request', { body: { email, language } }) })
}

export function useSignIn() {
  const { api, session } = useRuntime()
  const { language } = useTranslation().i18n
  return useMutation({
    async mutationFn({ email, code }) {
      const { data } = await api.POST('/auth/verify', { body: { email, code, language } })
      await session.startSession(data)
    }
  })
}

/** Erases the phone's data even when the server can't be reached to revoke the session. */
export function useSignOut() {
  const { api, session } = useRuntime()
  return useMutation({
    async mutationFn() {
      // Revocation closes the socket. With the tasks still running, that would read as an expiry.
      session.stopTasks()
      await api.POST('/auth/sign-out')
    },
    onSettled: () => session.endSession('signedOut')
  })
}

export function useDeleteAccount() {
  const { api, session } = useRuntime()
  return useMutation({
    mutationFn: () => api.DELETE('/me'),
    onSuccess: () => session.endSession('signedOut')
  })
}

export function useUpdateProfile() {
  const { api, store } = useRuntime()
  return useMutation({
    mutationFn: async (body) => (await api.PATCH('/me', { body })).data,
    onSuccess: (user) => store.dispatch(userUpdated(user))
  })
}

export function useProviderLinks() {
  const { api } = useRuntime()
  const { language } = useTranslation().i18n
  return useQuery({
    queryKey: queryKeys.providerLinks(language),
    queryFn: async ({ signal }) =>
      (await api.GET('/provider-links', { params: { query: { language } }, signal })).data.items,
    meta: { isPersisted: true }
  })
}
