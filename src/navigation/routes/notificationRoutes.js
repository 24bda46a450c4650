import { AlertCheckScreen } from '../../screens/AlertCheckScreen'
import { NotificationSettingsScreen } from '../../screens/NotificationSettingsScreen'

export const NOTIFICATION_ROUTES = [
  { name: 'AlertCheck', component: AlertCheckScreen },
  { name: 'NotificationSettings', component: NotificationSettingsScreen }
]
