import { buildPage } from './fixtures'

export function buildArticle({ slug, ...overrides }) {
  return {
    id: `id-${slug}`,
    slug,
    category: 'info',
    position: 1,
    title: slug,
    bodyMarkdown: `Body of ${slug}`,
    version: 1,
    isWithdrawn: false,
    ...overrides
  }
}

export const ARTICLES = [
  buildArticle({ slug: 'lamps', title: 'Receiver lamps' }),
  buildArticle({ slug: 'fire-response', category: 'response', title: 'If it is a fire' }),
  buildArticle({ slug: 'non-fire-response', category: 'response', title: 'If it is a non-fire alarm' }),
  buildArticle({ slug: 'duties', category: 'regulation', title: 'Duties of a manager' })
]

export function buildManualChanges(items, overrides) {
  return { ...buildPage(items), version: 1, isSnapshot: true, ...overrides }
}

export const GUIDE_HANDLERS = {
  'GET /manual': buildManualChanges(ARTICLES),
  'GET /bookmarks': buildPage([])
}
