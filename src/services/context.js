import { createContext, useContext } from 'react'

export const RuntimeContext = createContext(null)

/** @returns {import('../runtime/createRuntime').Runtime} */
export function useRuntime() {
  return useContext(RuntimeContext)
}

/** @returns {import('./interfaces').Services} */
export function useServices() {
  return useRuntime().services
}
