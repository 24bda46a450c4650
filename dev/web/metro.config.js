const { mergeConfig } = require('@react-native/metro-config')

const phoneConfig = require('../../metro.config')

function resolveRequest(context, moduleName, platform) {
  const webModuleName = moduleName === 'react-native' ? 'react-native-web' : moduleName
  return context.resolveRequest({ ...context, preferNativePlatform: false }, webModuleName, platform)
}

/** Metro for the browser preview. Its only alias is the platform itself. */
module.exports = mergeConfig(phoneConfig, {
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: [],
    unstable_conditionsByPlatform: { web: ['browser'] },
    resolveRequest
  },
  transformer: { assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry' },
  serializer: { getPolyfills: () => [], getModulesRunBeforeMainModule: () => [] },
  reporter: {
    update(event) {
      if (event.error) console.error(event.error.message)
    }
  }
})
