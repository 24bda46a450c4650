import { StaticSkeleton } from '../services/StaticSkeleton'
import { createInspectionServices } from './inspectionServices'
import { createNotificationServices } from './notificationServices'

export function createMemoryStorage() {
  const values = new Map()
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key)
  }
}

function createMemoryFileCache() {
  const fileNames = new Set()
  return {
    fileNames,
    async getFileUri(fileName) {
      fileNames.add(fileName)
      return `file:///${fileName}`
    },
    clearFiles: async () => fileNames.clear()
  }
}

/** The services of one phone in Jest, except for its network. */
export function createTestServices() {
  return {
    config: { apiUrl: 'https://api.test' },
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    fileCache: createMemoryFileCache(),
    sharing: { shareText: jest.fn(async () => {}), shareDownload: jest.fn(async () => {}) },
    SkeletonPlaceholder: StaticSkeleton,
    WebView: 'WebView',
    ...createNotificationServices(),
    ...createInspectionServices()
  }
}
