import { i18n } from '../i18n'
import { userUpdated } from '../store/session'
import { startSyncTask } from './startSyncTask'

/** Session task: refreshes the profile, and tells the server which language pushes and mail use. */
export function startProfileSync({ api, store }) {
  const { requestSync, stopSync } = startSyncTask(async (signal) => {
    const { language } = i18n
    const { data: user } = await api.GET('/me', { signal })
    if (user.language !== language) await api.PATCH('/me', { body: { language }, signal })
    store.dispatch(userUpdated({ ...user, language }))
  })
  i18n.on('languageChanged', requestSync)

  return () => {
    i18n.off('languageChanged', requestSync)
    stopSync()
  }
}
