import { extractContent } from '../tools/inspections'
import { ApiError } from './ApiError'

const RECORD_PATH = '/inspections/{inspection_id}'
const PHOTO_PATH = '/inspections/{inspection_id}/photos/{photo_id}'
const PHOTO_ERROR_CODES = { invalid_request: 'invalid_photo', payload_too_large: 'oversized_photo' }

const serializeFields = (record) => JSON.stringify({ ...extractContent(record), photoIds: null })

function rethrowRecordError(error) {
  const isDateInvalid = error.values?.fields?.some(({ field }) => field === 'date')
  throw isDateInvalid ? new ApiError(error.status, { code: 'future_date', detail: error.message }) : error
}

async function putRecord(api, { id, date, items, note }) {
  const options = { params: { path: { inspection_id: id } }, body: { date, items, note } }
  return (await api.PUT(RECORD_PATH, options).catch(rethrowRecordError)).data
}

async function uploadPhoto({ api, services }, path, photoNumber) {
  const formPart = await services.photos.getFormPart(path.photo_id)
  if (!formPart) {
    throw new ApiError(422, { code: 'missing_photo', detail: `No file for ${path.photo_id}.`, photoNumber })
  }
  const body = new FormData()
  body.append('file', formPart)
  try {
    return (await api.PUT(PHOTO_PATH, { params: { path }, body, isUpload: true })).data
  } catch (error) {
    const code = PHOTO_ERROR_CODES[error.code]
    throw code ? new ApiError(error.status, { code, detail: error.message, photoNumber }) : error
  }
}

/** Makes the photos of `storedRecord` equal `photoIds`, and resolves to the resulting record. */
async function syncPhotos(runtime, storedRecord, photoIds, onProgress) {
  const buildPath = (photoId) => ({ inspection_id: storedRecord.id, photo_id: photoId })
  const storedIds = storedRecord.photoDetails.map(({ id }) => id)
  let record = {
    ...storedRecord,
    photoDetails: storedRecord.photoDetails.filter(({ id }) => photoIds.includes(id))
  }

  // Deletions go first, so that replacing a photo stays within the limit.
  for (const photoId of storedIds.filter((id) => !photoIds.includes(id))) {
    await runtime.api.DELETE(PHOTO_PATH, { params: { path: buildPath(photoId) } })
  }
  for (const [index, photoId] of photoIds.entries()) {
    if (storedIds.includes(photoId)) continue
    onProgress({ photoNumber: index + 1, photoCount: photoIds.length })
    record = await uploadPhoto(runtime, buildPath(photoId), index + 1)
  }
  return record
}

/**
 * Sends a new record and resolves to the stored one. A repeat resumes at the first missing photo.
 *
 * @param {import('../tools/inspections').InspectionContent} content
 */
export async function createInspection(runtime, content, onProgress) {
  const { photoIds, ...body } = content
  const { data } = await runtime.api.POST('/inspections', { body }).catch(rethrowRecordError)
  // A resend returns what an earlier attempt stored, which lacks the edits made since.
  const isOutdated = serializeFields(data) !== serializeFields(body)
  return syncPhotos(runtime, isOutdated ? await putRecord(runtime.api, body) : data, photoIds, onProgress)
}

export async function updateInspection(runtime, content, onProgress) {
  return syncPhotos(runtime, await putRecord(runtime.api, content), content.photoIds, onProgress)
}

/** Succeeds also when the server doesn't have the record. */
export async function deleteInspection({ api }, id) {
  try {
    await api.DELETE(RECORD_PATH, { params: { path: { inspection_id: id } } })
  } catch (error) {
    if (error.status !== 404) throw error
  }
}
