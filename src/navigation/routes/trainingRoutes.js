import { SimulatorResultScreen } from '../../screens/SimulatorResultScreen'
import { SimulatorScreen } from '../../screens/SimulatorScreen'

export const TRAINING_ROUTES = [
  { name: 'Simulator', component: SimulatorScreen },
  { name: 'SimulatorResult', component: SimulatorResultScreen }
]
