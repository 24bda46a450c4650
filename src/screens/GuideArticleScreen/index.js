export { GuideArticleScreen } from './GuideArticleScreen'
