export { TrainingScreen } from './TrainingScreen'
