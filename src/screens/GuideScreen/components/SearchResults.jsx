import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { EmptyState, SectionHeader } from '../../../ui'
import { ArticleList } from '../../components/guide/ArticleList'
import { searchArticles } from '../searchArticles'

export function SearchResults({ articles, searchText, onClear }) {
  const { t } = useTranslation()
  const matches = searchArticles(articles, searchText)

  if (matches.length === 0) {
    // The View keeps the message at the top, above the open keyboard.
    return (
      <View aria-live="polite">
        <EmptyState
          icon="text-search"
          tone="neutral"
          message={t('guide.search.empty')}
          action={{ label: t('guide.browse'), variant: 'tonal', onPress: onClear }}
        />
      </View>
    )
  }
  return (
    <>
      <View aria-live="polite">
        <SectionHeader title={t('guide.search.matchCount', { count: matches.length })} />
      </View>
      <ArticleList articles={matches} />
    </>
  )
}
