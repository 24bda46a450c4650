import { createAsyncStorage } from '@react-native-async-storage/async-storage'
import Config from 'react-native-config'
import EncryptedStorage from 'react-native-encrypted-storage'
import SkeletonPlaceholder from 'react-native-skeleton-placeholder'
import { WebView } from 'react-native-webview'
import { io } from 'socket.io-client'

import { fileCache } from './fileCache'
import { createInspectionServices } from './inspectionServices'
import { createNotificationServices } from './notificationServices'
import { sharing } from './sharing'

/** @returns {import('../interfaces').Services} */
export function createNativeServices() {
  return {
    config: { apiUrl: Config.BONGSU_API_URL?.replace(/\/$/, '') },
    fetch,
    io,
    storage: createAsyncStorage('bongsu'),
    secureStorage: EncryptedStorage,
    fileCache,
    sharing,
    SkeletonPlaceholder,
    WebView,
    ...createNotificationServices(),
    ...createInspectionServices()
  }
}
