export { InspectionFormScreen } from './InspectionFormScreen'
