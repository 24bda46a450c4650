// These packages publish untranspiled or ES module sources.
const TRANSPILED_PACKAGES = [
  '(@[^/]+/)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  '@shopify/flash-list',
  'immer',
  'marked',
  'react-error-boundary',
  'react-redux',
  'standard-navigation'
]

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setupJest.js'],
  testTimeout: 60_000,
  transform: {
    '\\.(m?js|jsx|ts|tsx)$': 'babel-jest',
    '\\.(ttf|otf|wav)$': '@react-native/jest-preset/jest/assetFileTransformer.js'
  },
  transformIgnorePatterns: [`node_modules/(?!(${TRANSPILED_PACKAGES.join('|')})/)`]
}
