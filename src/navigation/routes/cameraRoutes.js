import { LiveCameraScreen } from '../../screens/LiveCameraScreen'

export const CAMERA_ROUTES = [
  { name: 'LiveCamera', component: LiveCameraScreen, options: { orientation: 'all' } }
]
