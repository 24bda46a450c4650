export { GuideCategoryScreen } from './GuideCategoryScreen'
