export { GuideScreen } from './GuideScreen'
