export { InsightsScreen } from './InsightsScreen'
