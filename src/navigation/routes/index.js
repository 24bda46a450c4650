import { AddSiteScreen } from '../../screens/AddSiteScreen'
import { AboutScreen } from '../../screens/AboutScreen'
import { AlarmDetailScreen } from '../../screens/AlarmDetailScreen'
import { AlarmTimelineScreen } from '../../screens/AlarmTimelineScreen'
import { FloorPlanScreen } from '../../screens/FloorPlanScreen'
import { MembersScreen } from '../../screens/MembersScreen'
import { OtherServicesScreen } from '../../screens/OtherServicesScreen'
import { ProfileScreen } from '../../screens/ProfileScreen'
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
  { name: 'AlarmDetail', component: AlarmDetailScreen },
  { name: 'AlarmTimeline', component: AlarmTimelineScreen },
  { name: 'FloorPlan', component: FloorPlanScreen, options: { animation: 'fade', orientation: 'all' } },
  { name: 'Members', component: MembersScreen },
  { name: 'Profile', component: ProfileScreen },
  { name: 'OtherServices', component: OtherServicesScreen },
  { name: 'About', component: AboutScreen },
  ...CAMERA_ROUTES,
  ...GUIDE_ROUTES,
  ...HISTORY_ROUTES,
  ...INSPECTION_ROUTES,
  ...NOTIFICATION_ROUTES,
  ...TRAINING_ROUTES
]
