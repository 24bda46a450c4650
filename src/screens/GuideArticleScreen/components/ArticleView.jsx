import { useMemo, useReducer } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, useWindowDimensions } from 'react-native'
import { useSelector } from 'react-redux'

import { useServices } from '../../../services/context'
import { selectGuide } from '../../../store/guide'
import { useTheme } from '../../../styles'
import { isExternalUrl } from '../../../tools/markdown'
import { buildArticleHtml } from '../buildArticleHtml'

// Android's WebView loads the app's fonts from its assets; iOS finds them by name.
const BASE_URL = Platform.select({ android: 'file:///android_asset/', default: 'about:blank' })
// With a narrower list, the WebView itself would open every other URL, whatever its scheme.
const ALL_ORIGINS = ['*']
const NO_DATA_DETECTORS = ['none']

export function ArticleView({ article, onOpenLink }) {
  const { t } = useTranslation()
  const { WebView } = useServices()
  const theme = useTheme()
  const { fontScale } = useWindowDimensions()
  const { language } = useSelector(selectGuide)
  // The system can kill a background WebView's process, which leaves the view blank.
  const [viewKey, remountView] = useReducer((key) => key + 1, 0)

  const disclaimer = t(`guide.categories.${article.category}.disclaimer`)
  const source = useMemo(
    () => ({
      html: buildArticleHtml({ article, disclaimer, language, theme, fontScale }),
      baseUrl: BASE_URL
    }),
    [article, disclaimer, language, theme, fontScale]
  )

  function handleNavigationRequest({ url }) {
    if (isExternalUrl(url)) onOpenLink(url)
    return url === BASE_URL
  }

  return (
    <WebView
      key={viewKey}
      testID="article-view"
      source={source}
      javaScriptEnabled={false}
      originWhitelist={ALL_ORIGINS}
      dataDetectorTypes={NO_DATA_DETECTORS}
      allowsLinkPreview={false}
      // The style sheet already applies `fontScale`, which Android would apply a second time.
      textZoom={100}
      onShouldStartLoadWithRequest={handleNavigationRequest}
      onContentProcessDidTerminate={remountView}
      onRenderProcessGone={remountView}
      style={{ backgroundColor: theme.colors.background }}
    />
  )
}
