import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { IconButton } from '../../ui'
import { GuideContent } from '../components/guide/GuideContent'
import { ScreenLayout } from '../components/ScreenLayout'
import { ScreenScrollView } from '../components/ScreenScrollView'
import { SkeletonBlock, SkeletonCard } from '../components/Skeleton'
import { GuideOverview } from './components/GuideOverview'
import { SearchField } from './components/SearchField'
import { SearchResults } from './components/SearchResults'

const SKELETON = (
  <>
    <SkeletonBlock height={52} />
    <SkeletonBlock height={148} />
    <SkeletonCard rowCount={3} hasIcon />
  </>
)

export function GuideScreen({ navigation }) {
  const { t } = useTranslation()
  const [searchText, setSearchText] = useState('')

  return (
    <ScreenLayout
      isTab
      title={t('common.tabs.guide')}
      actions={
        <IconButton
          icon="bookmark-outline"
          label={t('guide.bookmarks.title')}
          onPress={() => navigation.navigate('GuideBookmarks')}
        />
      }
    >
      <GuideContent skeleton={SKELETON}>
        {(articles) => (
          <ScreenScrollView>
            <SearchField value={searchText} onChangeText={setSearchText} />
            {searchText.trim() ? (
              <SearchResults articles={articles} searchText={searchText} onClear={() => setSearchText('')} />
            ) : (
              <GuideOverview />
            )}
          </ScreenScrollView>
        )}
      </GuideContent>
    </ScreenLayout>
  )
}
