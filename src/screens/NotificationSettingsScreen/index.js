export { NotificationSettingsScreen } from './NotificationSettingsScreen'
