import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectBookmarkedArticles } from '../../store/guide'
import { ArticleListLayout } from '../components/guide/ArticleListLayout'

export function GuideBookmarksScreen() {
  const { t } = useTranslation()
  const articles = useSelector(selectBookmarkedArticles)

  return (
    <ArticleListLayout
      title={t('guide.bookmarks.title')}
      articles={articles}
      emptyState={{
        icon: 'bookmark-outline',
        title: t('guide.bookmarks.emptyTitle'),
        message: t('guide.bookmarks.emptyMessage')
      }}
    />
  )
}
