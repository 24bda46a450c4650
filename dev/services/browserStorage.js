/** @returns {import('../../src/services/interfaces').KeyValueStorage} localStorage under `<prefix>:`. */
export function createBrowserStorage(prefix) {
  return {
    getItem: async (key) => localStorage.getItem(`${prefix}:${key}`),
    setItem: async (key, value) => localStorage.setItem(`${prefix}:${key}`, value),
    removeItem: async (key) => localStorage.removeItem(`${prefix}:${key}`)
  }
}
