import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Linking } from 'react-native'
import { useSelector } from 'react-redux'

import { selectArticle } from '../../store/guide'
import { EmptyState } from '../../ui'
import { EmergencyCallButton } from '../components/EmergencyCallButton'
import { BookmarkButton } from '../components/guide/BookmarkButton'
import { GuideContent } from '../components/guide/GuideContent'
import { OfflineBar } from '../components/OfflineBar'
import { ScreenLayout } from '../components/ScreenLayout'
import { ScreenScrollView } from '../components/ScreenScrollView'
import { SkeletonBlock, SkeletonCard } from '../components/Skeleton'
import { ArticleView } from './components/ArticleView'

const SKELETON = (
  <>
    <SkeletonBlock height={88} />
    <SkeletonCard rowCount={5} hasIcon />
  </>
)

export function GuideArticleScreen({ navigation, route }) {
  const { t } = useTranslation()
  const article = useSelector((state) => selectArticle(state, route.params.slug))
  const [linkError, setLinkError] = useState(null)

  function openLink(url) {
    setLinkError(null)
    Linking.openURL(url).catch(() => setLinkError(t('guide.article.linkFailed')))
  }

  // Someone who opens the fire steps before they have been downloaded still needs the dialler.
  const hasCallButton = !article || article.category === 'response'

  return (
    <ScreenLayout
      title={t(article ? `guide.categories.${article.category}.title` : 'common.tabs.guide')}
      actions={article && <BookmarkButton article={article} />}
      bar={linkError && <OfflineBar icon="alert-circle-outline" message={linkError} />}
      footer={hasCallButton && <EmergencyCallButton isCompact variant="danger" />}
    >
      <GuideContent skeleton={SKELETON}>
        {() =>
          article ? (
            <ArticleView article={article} onOpenLink={openLink} />
          ) : (
            <ScreenScrollView>
              <EmptyState
                icon="book-off-outline"
                tone="neutral"
                title={t('common.notFound.title')}
                message={t('guide.article.withdrawn')}
                action={{ label: t('common.back'), onPress: () => navigation.goBack() }}
              />
            </ScreenScrollView>
          )
        }
      </GuideContent>
    </ScreenLayout>
  )
}
