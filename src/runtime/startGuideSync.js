import { i18n } from '../i18n'
import {
  articlesReceived,
  bookmarkSent,
  bookmarksReceived,
  guideSyncFailed,
  selectGuide
} from '../store/guide'
import { startSyncTask } from './startSyncTask'

/** Session task: keeps the whole guide on the phone, and exchanges bookmarks with the account. */
export function startGuideSync({ api, store }) {
  const getGuide = () => selectGuide(store.getState())

  async function fetchArticles(signal) {
    const { language } = i18n
    const since = getGuide().language === language ? getGuide().version : 0
    try {
      const { data } = await api.GET('/manual', { params: { query: { since, language } }, signal })
      if (!signal.aborted) store.dispatch(articlesReceived({ ...data, language }))
    } catch (error) {
      if (!signal.aborted) store.dispatch(guideSyncFailed())
      throw error
    }
  }

  async function sendBookmarks(signal) {
    for (const [articleId, isBookmarked] of Object.entries(getGuide().unsentBookmarks)) {
      const sendRequest = isBookmarked ? api.PUT : api.DELETE
      try {
        await sendRequest('/bookmarks/{article_id}', { params: { path: { article_id: articleId } }, signal })
      } catch (error) {
        // An article that the server doesn't have must not block the other bookmarks.
        if (error.status !== 404) throw error
      }
      store.dispatch(bookmarkSent({ articleId, isBookmarked }))
    }
  }

  async function fetchBookmarks(signal) {
    const { data } = await api.GET('/bookmarks', { signal })
    if (!signal.aborted) store.dispatch(bookmarksReceived(data.items))
  }

  const { requestSync, stopSync } = startSyncTask(async (signal) => {
    await fetchArticles(signal)
    await sendBookmarks(signal)
    await fetchBookmarks(signal)
  })

  let handledRequestCount = getGuide().syncRequestCount
  const unsubscribeFromStore = store.subscribe(() => {
    if (getGuide().syncRequestCount <= handledRequestCount) return
    handledRequestCount = getGuide().syncRequestCount
    requestSync()
  })
  i18n.on('languageChanged', requestSync)

  return () => {
    i18n.off('languageChanged', requestSync)
    unsubscribeFromStore()
    stopSync()
  }
}
