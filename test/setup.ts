import { logger } from '@nozbe/watermelondb/utils/common'
import { configure } from '@testing-library/react-native'
import 'react-native-gesture-handler/jestSetup'
import '@/i18n'

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
)
// The list measures its cells natively, so tests render it as the equivalent FlatList.
// The batching period keeps its timer from setting state outside `act`.
jest.mock('@shopify/flash-list', () => {
  const { createElement } = jest.requireActual('react')
  const { FlatList } = jest.requireActual('react-native')
  return {
    FlashList: (props) =>
      createElement(FlatList, { updateCellsBatchingPeriod: 3_600_000, ...props }),
  }
})

// expo-router installs Reanimated's own mock, which lacks this hook.
jest.requireActual('react-native-reanimated/mock').useReducedMotion = () => true

logger.silence()
configure({ asyncUtilTimeout: 15_000 })
