import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectGuide } from '../../store/guide'
import { ArticleListLayout } from '../components/guide/ArticleListLayout'

export function GuideCategoryScreen({ route }) {
  const { category } = route.params
  const { t } = useTranslation()
  const { articles } = useSelector(selectGuide)

  return (
    <ArticleListLayout
      title={t(`guide.categories.${category}.title`)}
      articles={articles.filter((article) => article.category === category)}
      emptyState={{ icon: 'book-open-variant', message: t('guide.emptyCategory') }}
    />
  )
}
