import { AppRegistry } from 'react-native'

import { name as appName } from '../app.json'
import { App } from './App'
import { createRuntime } from './runtime/createRuntime'

/**
 * Starts the app with the `services` of an entry point.
 *
 * @param {import('./services/interfaces').Services} services
 */
export function registerApp(services) {
  const runtime = createRuntime(services)
  runtime.startRuntime()

  function Root() {
    return <App runtime={runtime} />
  }
  AppRegistry.registerComponent(appName, () => Root)
}
