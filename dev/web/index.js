import { AppRegistry } from 'react-native'
import { io } from 'socket.io-client'

import { name as appName } from '../../app.json'
import { registerApp } from '../../src/registerApp'
import { browserFileCache, browserSharing } from '../services/browserFiles'
import { createBrowserStorage } from '../services/browserStorage'
import { createFakeBilling } from '../services/createFakeBilling'
import { IframeWebView } from '../services/IframeWebView'
import { StaticSkeleton } from '../services/StaticSkeleton'
import { createInspectionServices } from './inspectionServices'
import { createNotificationServices } from './notificationServices'

registerApp({
  config: { apiUrl: window.BONGSU_API_URL },
  fetch: window.fetch.bind(window),
  io,
  storage: createBrowserStorage('storage'),
  secureStorage: createBrowserStorage('secure'),
  fileCache: browserFileCache,
  sharing: browserSharing,
  billing: createFakeBilling(),
  SkeletonPlaceholder: StaticSkeleton,
  WebView: IframeWebView,
  ...createNotificationServices(),
  ...createInspectionServices()
})

AppRegistry.runApplication(appName, { rootTag: document.getElementById('root') })
