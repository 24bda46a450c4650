export { AlarmHistoryScreen } from './AlarmHistoryScreen'
