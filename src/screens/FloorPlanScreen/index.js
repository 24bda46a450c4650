export { FloorPlanScreen } from './FloorPlanScreen'
