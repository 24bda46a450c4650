import { configureStore } from '@reduxjs/toolkit'
import { createMigrate, FLUSH, PERSIST, persistReducer, persistStore, REHYDRATE } from 'redux-persist'

import * as guide from './guide'
import * as inspections from './inspections'
import * as notifications from './notifications'
import * as session from './session'
import * as training from './training'

const FIRST_VERSION = 1

/**
 * Persists the `persistedKeys` of one slice under its own storage key. A slice that changes its
 * stored shape exports `migrations`, keyed by the version that each one produces.
 */
function persistSlice(key, { reducer, persistedKeys, migrations = {} }, storage) {
  const version = Math.max(FIRST_VERSION, ...Object.keys(migrations).map(Number))
  // With a timeout, a slow read would be treated as empty and then overwritten.
  return persistReducer(
    { key, storage, version, whitelist: persistedKeys, migrate: createMigrate(migrations), timeout: 0 },
    reducer
  )
}

export function createStore({ storage, secureStorage }) {
  const store = configureStore({
    reducer: {
      session: persistSlice('session', session, storage),
      notifications: persistSlice('notifications', notifications, storage),
      guide: persistSlice('guide', guide, storage),
      training: persistSlice('training', training, storage),
      inspections: persistSlice('inspections', inspections, secureStorage)
    },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ serializableCheck: { ignoredActions: [FLUSH, PERSIST, REHYDRATE] } })
  })

  let persistor
  const rehydration = new Promise((resolve) => {
    persistor = persistStore(store, null, resolve)
  })
  return { store, persistor, rehydration }
}
