import { act, waitFor } from '@testing-library/react-native'

import { buildPage, createErrorResponse, renderApp } from '../../dev/testing'
import { ARTICLES, buildArticle, buildManualChanges } from '../../dev/testing/guideHandlers'
import { i18n } from '../i18n'
import { bookmarkChanged, selectGuide } from '../store/guide'

const PUT_BOOKMARK = 'PUT /bookmarks/{article_id}'
const DELETE_BOOKMARK = 'DELETE /bookmarks/{article_id}'

const getGuide = ({ runtime }) => selectGuide(runtime.store.getState())
const getTitles = (app) => getGuide(app).articles.map(({ title }) => title)

function changeBookmark({ runtime }, articleId, isBookmarked) {
  return act(async () => void runtime.store.dispatch(bookmarkChanged({ articleId, isBookmarked })))
}

function createBookmarkHandlers(storedIds) {
  const getArticleId = ({ pathname }) => pathname.split('/').pop()
  return {
    'GET /bookmarks': () => buildPage([...storedIds].map((articleId) => ({ articleId }))),
    [PUT_BOOKMARK]: (request) => void storedIds.add(getArticleId(request)),
    [DELETE_BOOKMARK]: (request) => void storedIds.delete(getArticleId(request))
  }
}

async function renderSyncedApp(options) {
  const app = await renderApp(options)
  await waitFor(() => expect(app.api.getRequests('GET /bookmarks')).not.toEqual([]))
  return app
}

async function restartWithChanges(items, overrides) {
  const { services } = await renderSyncedApp()
  const changes = buildManualChanges(items, { version: 2, isSnapshot: false, ...overrides })
  return renderSyncedApp({ services, handlers: { 'GET /manual': changes } })
}

describe('articles', () => {
  test('downloads the whole guide before the Guide tab is opened', async () => {
    expect(getGuide(await renderSyncedApp()).articles).toEqual(ARTICLES)
  })

  test('asks only for changes after a restart', async () => {
    const { api } = await restartWithChanges([])
    expect(api.getRequests('GET /manual')[0].query).toEqual({ since: '1', language: 'en' })
  })

  test('replaces an edited article and keeps the others', async () => {
    const app = await restartWithChanges([buildArticle({ slug: 'lamps', title: 'Edited', position: 0 })])
    expect(getTitles(app)).toEqual(['Edited', ...ARTICLES.slice(1).map(({ title }) => title)])
  })

  test('removes a withdrawn article', async () => {
    const app = await restartWithChanges([buildArticle({ slug: 'lamps', isWithdrawn: true })])
    expect(getGuide(app).articles).toEqual(ARTICLES.slice(1))
  })

  test('discards stored articles that a snapshot lacks', async () => {
    const app = await restartWithChanges([buildArticle({ slug: 'pumps' })], { isSnapshot: true })
    expect(getTitles(app)).toEqual(['pumps'])
  })

  test('downloads the whole guide again when the language changes', async () => {
    const { api } = await renderSyncedApp({ handlers: { 'PATCH /me': undefined } })
    await act(() => i18n.changeLanguage('ko'))
    await waitFor(() =>
      expect(api.getRequests('GET /manual').at(-1).query).toEqual({ since: '0', language: 'ko' })
    )
    await act(() => i18n.changeLanguage('en'))
  })
})

describe('bookmarks', () => {
  test('receives the bookmarks of the account', async () => {
    const app = await renderApp({ handlers: createBookmarkHandlers(new Set(['id-lamps'])) })
    await waitFor(() => expect(getGuide(app).bookmarkedIds).toEqual(['id-lamps']))
  })

  test('sends offline changes after a restart, and keeps those of another phone', async () => {
    const offlineApp = await renderApp({ isOffline: true })
    await changeBookmark(offlineApp, 'id-duties', true)
    await changeBookmark(offlineApp, 'id-lamps', false)
    const storedIds = new Set(['id-lamps', 'id-fire-response'])

    await renderSyncedApp({ services: offlineApp.services, handlers: createBookmarkHandlers(storedIds) })

    expect([...storedIds]).toEqual(['id-fire-response', 'id-duties'])
  })

  test('sends a removal that was made while the addition was in flight', async () => {
    let finishRequest
    const handlers = {
      [PUT_BOOKMARK]: () => new Promise((resolve) => (finishRequest = resolve)),
      [DELETE_BOOKMARK]: undefined
    }
    const app = await renderSyncedApp({ handlers })
    await changeBookmark(app, 'id-lamps', true)
    await waitFor(() => expect(finishRequest).toBeDefined())

    await changeBookmark(app, 'id-lamps', false)
    finishRequest()

    await waitFor(() => expect(app.api.getRequests(DELETE_BOOKMARK)).toHaveLength(1))
  })

  test('drops a bookmark whose article the server does not have', async () => {
    const app = await renderSyncedApp({ handlers: { [PUT_BOOKMARK]: createErrorResponse(404, 'not_found') } })
    await changeBookmark(app, 'id-unknown', true)
    await waitFor(() => expect(getGuide(app).bookmarkedIds).toEqual([]))
  })

  test('leaves no bookmark for the next account', async () => {
    const app = await renderApp({ isOffline: true })
    await changeBookmark(app, 'id-lamps', true)
    app.api.setHandler('GET /manual', createErrorResponse(401, 'unauthorized'))

    await app.setOffline(false)

    await waitFor(() => expect(getGuide(app).bookmarkedIds).toEqual([]))
    expect(getGuide(app).unsentBookmarks).toEqual({})
  })
})
