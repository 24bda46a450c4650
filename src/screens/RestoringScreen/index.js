export { RestoringScreen } from './RestoringScreen'
