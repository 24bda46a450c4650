import { AddSiteScreen } from '../../screens/AddSiteScreen'
import { SiteDashboardScreen } from '../../screens/SiteDashboardScreen'
import { TabNavigator } from '../TabNavigator'
import { CAMERA_ROUTES } from './cameraRoutes'
import { GUIDE_ROUTES } from './guideRoutes'
import { HISTORY_ROUTES } from './historyRoutes'
import { INSPECTION_ROUTES } from './inspectionRoutes'
import { NOTIFICATION_ROUTES } from './notificationRoutes'
import { TRAINING_ROUTES } from './trainingRoutes'

export const SIGNED_IN_ROUTES = [
  { name: 'Tabs', component: TabNavigator },
  { name: 'AddSite', component: AddSiteScreen },
  { name: 'SiteDashboard', component: SiteDashboardScreen },
  ...CAMERA_ROUTES,
  ...GUIDE_ROUTES,
  ...HISTORY_ROUTES,
  ...INSPECTION_ROUTES,
  ...NOTIFICATION_ROUTES,
  ...TRAINING_ROUTES
]
