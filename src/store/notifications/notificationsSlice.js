import { createSlice } from '@reduxjs/toolkit'

import { sessionEnded } from '../session'

const MAX_SEEN_ID_COUNT = 1000

/** Each has a file assets/sounds/fire_<id>.wav and an Android channel of that name. */
export const SOUND_IDS = ['siren', 'bell', 'pulse']

const notificationsSlice = createSlice({
  name: 'notifications',
  initialState: { soundId: SOUND_IDS[0], seenIds: [], lastTest: null },
  reducers: {
    soundSelected(state, { payload: soundId }) {
      state.soundId = soundId
    },
    /** Payload: ids of notifications that must not be displayed from now on. */
    notificationsSeen(state, { payload: notificationIds }) {
      state.seenIds = [...new Set([...state.seenIds, ...notificationIds])].slice(-MAX_SEEN_ID_COUNT)
    },
    /** Payload: `{ notificationId, receivedAt }`. */
    testReceived(state, { payload }) {
      state.lastTest = payload
    }
  },
  extraReducers: (builder) => {
    builder.addCase(sessionEnded, (state) => {
      state.seenIds = []
      state.lastTest = null
    })
  },
  selectors: {
    selectSoundId: (state) => state.soundId,
    selectIsSeen: (state, notificationId) => state.seenIds.includes(notificationId),
    selectLastTest: (state) => state.lastTest
  }
})

export const { reducer } = notificationsSlice
export const persistedKeys = ['soundId', 'seenIds', 'lastTest']
export const { soundSelected, notificationsSeen, testReceived } = notificationsSlice.actions
export const { selectSoundId, selectIsSeen, selectLastTest } = notificationsSlice.selectors
