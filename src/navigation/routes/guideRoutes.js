import { GuideArticleScreen } from '../../screens/GuideArticleScreen'
import { GuideBookmarksScreen } from '../../screens/GuideBookmarksScreen'
import { GuideCategoryScreen } from '../../screens/GuideCategoryScreen'

export const GUIDE_ROUTES = [
  { name: 'GuideArticle', component: GuideArticleScreen },
  { name: 'GuideBookmarks', component: GuideBookmarksScreen },
  { name: 'GuideCategory', component: GuideCategoryScreen }
]
