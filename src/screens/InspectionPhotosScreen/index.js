export { InspectionPhotosScreen } from './InspectionPhotosScreen'
