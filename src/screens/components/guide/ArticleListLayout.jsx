import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '../../../ui'
import { ScreenLayout } from '../ScreenLayout'
import { ScreenScrollView } from '../ScreenScrollView'
import { ArticleList } from './ArticleList'

export function ArticleListLayout({ title, articles, emptyState }) {
  const { t } = useTranslation()
  const navigation = useNavigation()

  return (
    <ScreenLayout title={title}>
      <ScreenScrollView>
        {articles.length > 0 ? (
          <ArticleList articles={articles} />
        ) : (
          <EmptyState
            {...emptyState}
            action={{ label: t('guide.browse'), onPress: () => navigation.goBack() }}
          />
        )}
      </ScreenScrollView>
    </ScreenLayout>
  )
}
