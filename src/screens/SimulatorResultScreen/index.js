export { SimulatorResultScreen } from './SimulatorResultScreen'
