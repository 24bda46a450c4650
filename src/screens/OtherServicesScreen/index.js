export { OtherServicesScreen } from './OtherServicesScreen'
