export { AlertCheckScreen } from './AlertCheckScreen'
