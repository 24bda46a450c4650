import { createSelector, createSlice } from '@reduxjs/toolkit'

import { sessionEnded } from '../session'

const INITIAL_STATE = {
  /** @type {import('../../api/schema').components['schemas']['ArticleResponse'][]} */
  articles: [],
  // The language of `articles`, or null before the first sync.
  language: null,
  version: 0,
  // Newest first, with the unsent changes applied.
  bookmarkedIds: [],
  // Article id to the bookmark state that the server hasn't stored yet.
  unsentBookmarks: {},
  hasSyncFailed: false,
  syncRequestCount: 0
}

function applyBookmark(bookmarkedIds, articleId, isBookmarked) {
  const otherIds = bookmarkedIds.filter((id) => id !== articleId)
  return isBookmarked ? [articleId, ...otherIds] : otherIds
}

const guideSlice = createSlice({
  name: 'guide',
  initialState: INITIAL_STATE,
  reducers: {
    articlesReceived(state, { payload: { items, isSnapshot, version, language } }) {
      Object.assign(state, { version, language, hasSyncFailed: false })
      if (!isSnapshot && items.length === 0) return
      const changedIds = new Set(items.map(({ id }) => id))
      const unchangedArticles = isSnapshot ? [] : state.articles.filter(({ id }) => !changedIds.has(id))
      state.articles = [...unchangedArticles, ...items.filter((article) => !article.isWithdrawn)].sort(
        (left, right) => left.position - right.position
      )
    },
    guideSyncFailed(state) {
      state.hasSyncFailed = true
    },
    guideSyncRequested(state) {
      state.hasSyncFailed = false
      state.syncRequestCount += 1
    },
    bookmarkChanged(state, { payload: { articleId, isBookmarked } }) {
      state.bookmarkedIds = applyBookmark(state.bookmarkedIds, articleId, isBookmarked)
      state.unsentBookmarks[articleId] = isBookmarked
      state.syncRequestCount += 1
    },
    bookmarkSent(state, { payload: { articleId, isBookmarked } }) {
      // The user may have changed it again while the request was in flight.
      if (state.unsentBookmarks[articleId] === isBookmarked) delete state.unsentBookmarks[articleId]
    },
    bookmarksReceived(state, { payload: bookmarks }) {
      state.bookmarkedIds = Object.entries(state.unsentBookmarks).reduce(
        (ids, [articleId, isBookmarked]) => applyBookmark(ids, articleId, isBookmarked),
        bookmarks.map(({ articleId }) => articleId)
      )
    }
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => INITIAL_STATE),
  selectors: {
    selectGuide: (state) => state,
    selectArticle: (state, slug) => state.articles.find((article) => article.slug === slug),
    selectIsBookmarked: (state, articleId) => state.bookmarkedIds.includes(articleId),
    selectBookmarkedArticles: createSelector(
      [(state) => state.articles, (state) => state.bookmarkedIds],
      (articles, ids) => ids.flatMap((id) => articles.filter((article) => article.id === id))
    )
  }
})

export const { reducer } = guideSlice
export const persistedKeys = ['articles', 'language', 'version', 'bookmarkedIds', 'unsentBookmarks']
export const {
  articlesReceived,
  guideSyncFailed,
  guideSyncRequested,
  bookmarkChanged,
  bookmarkSent,
  bookmarksReceived
} = guideSlice.actions
export const { selectGuide, selectArticle, selectIsBookmarked, selectBookmarkedArticles } =
  guideSlice.selectors
