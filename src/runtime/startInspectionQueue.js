import { cacheInspection, evictInspection } from '../api/inspectionCache'
import { createInspection, deleteInspection } from '../api/inspectionRequests'
import {
  deletionSent,
  inspectionRefused,
  inspectionSent,
  progressChanged,
  selectPendingDeletionIds,
  selectQueue,
  selectReferencedPhotoIds
} from '../store/inspections'
import { startSyncTask } from './startSyncTask'

// Sending the same content again can't change these answers.
const REFUSAL_STATUSES = [403, 404, 409, 410, 413, 422]

async function sendEntry(runtime, id, signal) {
  const { store, queryClient } = runtime
  const entry = selectQueue(store.getState())[id]
  if (!entry || entry.refusal) return
  const { content, editCount } = entry

  function handleProgress(progress) {
    if (signal.aborted) throw new Error(`The session ended while inspection ${id} was being sent.`)
    store.dispatch(progressChanged({ id, progress }))
  }

  try {
    await cacheInspection(queryClient, await createInspection(runtime, content, handleProgress))
    store.dispatch(inspectionSent({ id, editCount }))
  } catch (error) {
    if (!REFUSAL_STATUSES.includes(error.status)) throw error
    store.dispatch(inspectionRefused({ id, editCount, refusal: { code: error.code, values: error.values } }))
  } finally {
    store.dispatch(progressChanged({ id, progress: null }))
  }
}

async function sendDeletion(runtime, id) {
  await deleteInspection(runtime, id)
  evictInspection(runtime.queryClient, id)
  runtime.store.dispatch(deletionSent(id))
}

/** Attempts every operation, so that one failure blocks no other, then throws the first error. */
async function sendQueue(runtime, signal) {
  const state = runtime.store.getState()
  const operations = [
    ...Object.keys(selectQueue(state)).map((id) => () => sendEntry(runtime, id, signal)),
    ...selectPendingDeletionIds(state).map((id) => () => sendDeletion(runtime, id))
  ]
  const errors = []
  for (const runOperation of operations) {
    if (signal.aborted) return
    await runOperation().catch((error) => errors.push(error))
  }
  if (errors.length > 0) throw errors[0]
}

/** Deletes those of `photoIds`, by default every stored photo, that no draft or queue entry has. */
export async function removeUnusedPhotos({ services, store, persistor }, photoIds) {
  try {
    const candidateIds = photoIds ?? (await services.photos.listPhotoIds())
    // The stored state must never refer to a deleted file.
    await persistor.flush()
    const referencedIds = selectReferencedPhotoIds(store.getState())
    for (const photoId of candidateIds) {
      if (!referencedIds.includes(photoId)) await services.photos.deletePhoto(photoId)
    }
  } catch (error) {
    console.warn('Unused inspection photos remain until the next launch.', error)
  }
}

/** Session task: sends queued inspections, and deletes photo files once nothing refers to them. */
export function startInspectionQueue(runtime) {
  const { store } = runtime
  const { requestSync, stopSync } = startSyncTask((signal) => sendQueue(runtime, signal))
  let lastState = store.getState()

  const unsubscribe = store.subscribe(() => {
    const previousState = lastState
    lastState = store.getState()
    const referencedIds = selectReferencedPhotoIds(lastState)
    const releasedIds = selectReferencedPhotoIds(previousState).filter((id) => !referencedIds.includes(id))
    if (releasedIds.length > 0) removeUnusedPhotos(runtime, releasedIds)
    if (selectQueue(lastState) !== selectQueue(previousState)) requestSync()
  })
  removeUnusedPhotos(runtime)

  return () => {
    unsubscribe()
    stopSync()
  }
}
