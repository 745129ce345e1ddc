// What each library with native views publishes for Jest. The router, the store and SQLite are real.
import 'react-native-gesture-handler/jestSetup'
import registerRequireContext from 'babel-plugin-require-context-hook/register'

registerRequireContext()

jest.mock('../../global.css', () => ({}))
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
)
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
)
// It publishes nothing for Jest, and cannot load without its native classes.
jest.mock('expo-media-library', () => ({}))
// A native build embeds the app's settings, where the router finds the link scheme.
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: { scheme: 'tornleaf' } },
}))
// The preset's own mock gives no subscription.
jest.mock('expo-network', () => ({
  addNetworkStateListener: () => ({ remove() {} }),
}))
