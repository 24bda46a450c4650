import { useMutation } from '@tanstack/react-query'

import { useRuntime } from '../services/context'

/** Its data is `{ notificationId }`, of the notification that the server sends to this session. */
export function useSendTestNotification() {
  const { api } = useRuntime()
  return useMutation({ mutationFn: async () => (await api.POST('/notifications/test')).data })
}
