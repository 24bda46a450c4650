export { SiteListScreen } from './SiteListScreen'
