import { logger } from '@nozbe/watermelondb/utils/common'
import { configure } from '@testing-library/react-native'
import 'react-native-gesture-handler/jestSetup'
import '@/i18n'

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
)
// The list measures its cells natively, so tests render it as the equivalent FlatList.
jest.mock('@shopify/flash-list', () => ({ FlashList: jest.requireActual('react-native').FlatList }))

// expo-router installs Reanimated's own mock, which lacks this hook.
jest.requireActual('react-native-reanimated/mock').useReducedMotion = () => true

logger.silence()
configure({ asyncUtilTimeout: 15_000 })
