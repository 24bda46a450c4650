import { createSlice } from '@reduxjs/toolkit'

const sessionSlice = createSlice({
  name: 'session',
  initialState: { status: 'restoring', user: null, endReason: null },
  reducers: {
    /** Payload: `{ user }`. Dispatched after a sign-in, and on each launch with a stored session. */
    sessionStarted: (state, { payload }) => ({ status: 'signedIn', user: payload.user, endReason: null }),
    /** Payload: `{ reason }`, which is 'expired' after a 401 and otherwise 'signedOut'. */
    sessionEnded: (state, { payload }) => ({ status: 'signedOut', user: null, endReason: payload.reason }),
    sessionNotFound(state) {
      state.status = 'signedOut'
    },
    userUpdated(state, { payload }) {
      if (state.user?.id === payload.id) state.user = payload
    }
  },
  selectors: {
    selectSessionStatus: (state) => state.status,
    selectSessionEndReason: (state) => state.endReason,
    selectUser: (state) => state.user
  }
})

export const { reducer } = sessionSlice
export const persistedKeys = ['user', 'endReason']
export const { sessionStarted, sessionEnded, sessionNotFound, userUpdated } = sessionSlice.actions
export const { selectSessionStatus, selectSessionEndReason, selectUser } = sessionSlice.selectors
