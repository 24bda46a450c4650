export { SiteDashboardScreen } from './SiteDashboardScreen'
