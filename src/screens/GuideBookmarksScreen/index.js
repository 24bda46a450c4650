export { GuideBookmarksScreen } from './GuideBookmarksScreen'
