// The test set-ups that the UI libraries ship. Services are injected, never mocked.
import 'react-native-gesture-handler/jestSetup';
import { configureReanimatedLogger, ReanimatedLogLevel, setUpTests } from 'react-native-reanimated';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

setUpTests();
// @gorhom/bottom-sheet passes dependency arrays, about which Reanimated warns on phones.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });
