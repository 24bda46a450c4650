export { AboutScreen } from './AboutScreen'
