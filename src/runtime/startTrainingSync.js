import { bestRunsReceived, runsUploaded, selectUnsentRuns } from '../store/training'
import { startSyncTask } from './startSyncTask'

const MAX_RUNS_PER_UPLOAD = 100

/** Session task: uploads finished runs, and merges the best runs of the account's other phones. */
export function startTrainingSync({ api, store }) {
  const getUnsentRuns = () => selectUnsentRuns(store.getState())

  const { requestSync, stopSync } = startSyncTask(async (signal) => {
    while (getUnsentRuns().length > 0) {
      const items = getUnsentRuns().slice(0, MAX_RUNS_PER_UPLOAD)
      await api.POST('/training/runs', { body: { items }, signal })
      store.dispatch(runsUploaded(items.map((run) => run.id)))
    }
    const { data } = await api.GET('/training/best-runs', { signal })
    if (!signal.aborted) store.dispatch(bestRunsReceived(data.items))
  })

  let unsentCount = getUnsentRuns().length
  const unsubscribe = store.subscribe(() => {
    const previousCount = unsentCount
    unsentCount = getUnsentRuns().length
    if (unsentCount > previousCount) requestSync()
  })

  return () => {
    unsubscribe()
    stopSync()
  }
}
