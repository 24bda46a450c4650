export { InspectionDetailScreen } from './InspectionDetailScreen'
