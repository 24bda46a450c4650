import { startConnectionMonitor } from '../api/startConnectionMonitor'
import { startLiveUpdates } from '../api/startLiveUpdates'
import { startSitePrefetch } from '../api/startSitePrefetch'
import { startGuideSync } from './startGuideSync'
import { startInspectionQueue } from './startInspectionQueue'
import { startNotifications } from './startNotifications'
import { startProfileSync } from './startProfileSync'
import { startTrainingSync } from './startTrainingSync'

const SESSION_TASKS = [
  startNotifications,
  startLiveUpdates,
  startConnectionMonitor,
  startSitePrefetch,
  startProfileSync,
  startInspectionQueue,
  startGuideSync,
  startTrainingSync
]

/** Starts the work that runs while a user is signed in, and returns the function that stops it. */
export function startSessionTasks(runtime) {
  const stopFunctions = SESSION_TASKS.map((startTask) => startTask(runtime))
  return () => stopFunctions.forEach((stopTask) => stopTask())
}
