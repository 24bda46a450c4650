import { createSlice } from '@reduxjs/toolkit'

import { sessionEnded, sessionStarted } from '../session'

/**
 * @typedef {object} InspectionDraft
 * @property {import('../../tools/inspections').InspectionContent} content Not validated yet.
 * @property {boolean} isNew False for unsaved changes to a queued or sent record.
 *
 * @typedef {object} QueueEntry
 * @property {import('../../tools/inspections').InspectionContent} content
 * @property {number} editCount Identifies the version of `content` that a send started with.
 * @property {{ code: string, values: object } | null} refusal A refused entry isn't sent again by itself.
 */

const initialState = {
  ownerId: null,
  /** @type {Record<string, InspectionDraft>} */
  drafts: {},
  /** @type {Record<string, QueueEntry>} */
  queue: {},
  // A discarded record may have reached the server in a request whose response was lost.
  pendingDeletionIds: [],
  /** @type {Record<string, { photoNumber: number, photoCount: number }>} */
  progress: {}
}

const inspectionsSlice = createSlice({
  name: 'inspections',
  initialState,
  reducers: {
    draftSaved(state, { payload: draft }) {
      state.drafts[draft.content.id] = draft
    },
    draftRemoved(state, { payload: id }) {
      delete state.drafts[id]
    },
    inspectionQueued(state, { payload: content }) {
      const previous = state.queue[content.id]
      state.queue[content.id] = { content, editCount: previous ? previous.editCount + 1 : 0, refusal: null }
    },
    inspectionSent(state, { payload: { id, editCount } }) {
      if (state.queue[id]?.editCount === editCount) delete state.queue[id]
    },
    inspectionRefused(state, { payload: { id, editCount, refusal } }) {
      if (state.queue[id]?.editCount === editCount) state.queue[id].refusal = refusal
    },
    inspectionDiscarded(state, { payload: id }) {
      delete state.queue[id]
      state.pendingDeletionIds.push(id)
    },
    deletionSent(state, { payload: id }) {
      state.pendingDeletionIds = state.pendingDeletionIds.filter((pendingId) => pendingId !== id)
    },
    progressChanged(state, { payload: { id, progress } }) {
      if (progress) state.progress[id] = progress
      else delete state.progress[id]
    }
  },
  // Unsent work exists nowhere else, so it outlives an expired session and waits for its owner.
  extraReducers: (builder) =>
    builder
      .addCase(sessionStarted, (state, { payload: { user } }) =>
        state.ownerId === user.id ? state : { ...initialState, ownerId: user.id }
      )
      .addCase(sessionEnded, (state, { payload }) => (payload.reason === 'expired' ? state : initialState)),
  selectors: {
    selectDrafts: (state) => state.drafts,
    selectQueue: (state) => state.queue,
    selectPendingDeletionIds: (state) => state.pendingDeletionIds,
    selectProgress: (state, id) => state.progress[id],
    selectUnsentInspectionCount: ({ drafts, queue }) => Object.keys({ ...drafts, ...queue }).length,
    selectReferencedPhotoIds: ({ drafts, queue }) =>
      [...Object.values(drafts), ...Object.values(queue)].flatMap(({ content }) => content.photoIds)
  }
})

export const { reducer } = inspectionsSlice
export const persistedKeys = ['ownerId', 'drafts', 'queue', 'pendingDeletionIds']
export const {
  deletionSent,
  draftRemoved,
  draftSaved,
  inspectionDiscarded,
  inspectionQueued,
  inspectionRefused,
  inspectionSent,
  progressChanged
} = inspectionsSlice.actions
export const {
  selectDrafts,
  selectPendingDeletionIds,
  selectProgress,
  selectQueue,
  selectReferencedPhotoIds,
  selectUnsentInspectionCount
} = inspectionsSlice.selectors
