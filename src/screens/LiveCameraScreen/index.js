export { LiveCameraScreen } from './LiveCameraScreen'
