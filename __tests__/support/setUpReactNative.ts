import {
  configureReanimatedLogger,
  ReanimatedLogLevel,
  setUpTests,
} from 'react-native-reanimated';

setUpTests();
// bottom-sheet passes dependency arrays that Reanimated warns about outside the web.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
