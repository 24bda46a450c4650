const path = require('node:path')
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config')

const IGNORED_DIRECTORIES = ['.dev', 'build', 'gateway', 'server', 'test-results']

function createDirectoryPattern(directoryName) {
  const directoryPath = path.join(__dirname, directoryName, path.sep)
  return new RegExp(`^${directoryPath.replace(/[^\w]/g, '\\$&')}`)
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: IGNORED_DIRECTORIES.map(createDirectoryPattern) }
})
