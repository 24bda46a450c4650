/** Gives a record from the server the fields that the screens share with queued records. */
export function buildSentRecord(record) {
  return { ...record, photoIds: record.photoDetails.map(({ id }) => id), syncState: 'sent' }
}

export function buildQueuedRecord({ content, refusal }, user) {
  return {
    ...content,
    performedBy: user.id,
    performerName: user.displayName,
    syncState: refusal ? 'refused' : 'waiting',
    refusal
  }
}

/** Returns `{ id, url, thumbnailUrl }` for each photo that the server has, and `{ id }` for a local one. */
export function resolvePhotos({ photoIds, photoDetails = [] }) {
  return photoIds.map((id) => photoDetails.find((photo) => photo.id === id) ?? { id })
}
