export { AlarmDetailScreen } from './AlarmDetailScreen'
