export { InspectionListScreen } from './InspectionListScreen'
