import { notifyManager } from '@tanstack/react-query'
import { act, configure } from '@testing-library/react-native'
import { AppState } from 'react-native'
import { setUpTests } from 'react-native-reanimated'

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock')
)
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'))
jest.mock('react-native-localize', () => require('react-native-localize/mock/jest'))
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default)
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }))
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }))
jest.mock('@sayem314/react-native-keep-awake', () => ({
  useKeepAwake: jest.fn(),
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn()
}))

// FlashList measures its native views, which have no size in Jest.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 844 }
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 52 })
  }
})

setUpTests()
configure({ asyncUtilTimeout: 10_000 })
notifyManager.setNotifyFunction(act)

beforeEach(() => {
  AppState.currentState = 'active'
})

// These library components update themselves from timers, which a test has no way to wrap in act().
const SELF_UPDATING_COMPONENTS = [
  'Animated(View)',
  'ForwardRef(FlashList)',
  'Modal',
  'ViewHolderCollection',
  'withAnimatable(View)'
]
const logError = console.error
console.error = (message, ...values) => {
  if (!SELF_UPDATING_COMPONENTS.includes(values[0])) logError(message, ...values)
}
