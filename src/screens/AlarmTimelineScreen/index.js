export { AlarmTimelineScreen } from './AlarmTimelineScreen'
