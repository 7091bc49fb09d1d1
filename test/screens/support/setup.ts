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

// The test renderer has no native views, so the bottom sheet warns each time that it opens.
const MISSING_NODE_HANDLE_WARNING = "Couldn't find the scrollable node handle id!";
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (message !== MISSING_NODE_HANDLE_WARNING) {
    printWarning(message, ...details);
  }
};
