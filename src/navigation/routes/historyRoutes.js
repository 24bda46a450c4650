import { AlarmHistoryScreen } from '../../screens/AlarmHistoryScreen'
import { InsightsScreen } from '../../screens/InsightsScreen'

export const HISTORY_ROUTES = [
  { name: 'AlarmHistory', component: AlarmHistoryScreen },
  { name: 'Insights', component: InsightsScreen }
]
