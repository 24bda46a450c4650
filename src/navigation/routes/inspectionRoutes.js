import { InspectionDetailScreen } from '../../screens/InspectionDetailScreen'
import { InspectionFormScreen } from '../../screens/InspectionFormScreen'
import { InspectionListScreen } from '../../screens/InspectionListScreen'
import { InspectionPhotosScreen } from '../../screens/InspectionPhotosScreen'

export const INSPECTION_ROUTES = [
  { name: 'Inspections', component: InspectionListScreen },
  { name: 'InspectionForm', component: InspectionFormScreen },
  { name: 'InspectionDetail', component: InspectionDetailScreen },
  { name: 'InspectionPhotos', component: InspectionPhotosScreen }
]
