export { SimulatorScreen } from './SimulatorScreen'
