import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectBookmarkedArticles } from '../../../store/guide'
import { ListGroup, ListRow, SectionHeader, Text } from '../../../ui'
import { ArticleList } from '../../components/guide/ArticleList'
import { EmergencyCard } from './EmergencyCard'

const CATEGORY_ICONS = { info: 'fire-extinguisher', response: 'run-fast', regulation: 'scale-balance' }

export function GuideOverview() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const bookmarkedArticles = useSelector(selectBookmarkedArticles)

  return (
    <>
      <EmergencyCard />
      <ListGroup>
        {Object.entries(CATEGORY_ICONS).map(([category, icon]) => (
          <ListRow
            key={category}
            icon={icon}
            tone="primary"
            aria-label={t(`guide.categories.${category}.title`)}
            title={t(`guide.categories.${category}.title`)}
            subtitle={t(`guide.categories.${category}.topics`)}
            onPress={() => navigation.navigate('GuideCategory', { category })}
          />
        ))}
      </ListGroup>
      {bookmarkedArticles.length > 0 && (
        <>
          <SectionHeader title={t('guide.bookmarks.title')} />
          <ArticleList articles={bookmarkedArticles} hasSummaries={false} />
        </>
      )}
      <Text variant="caption" color="onSurfaceVariant" isCentered>
        {t('guide.availableOffline')}
      </Text>
    </>
  )
}
