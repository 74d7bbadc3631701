// The set-up of component tests, most of which is the libraries' own.
import '@shopify/flash-list/jestSetup';
import { setUpTests } from 'react-native-reanimated';

setUpTests();

// React and Reanimated capture a stack for each element and worklet. Jest raises Node's limit of 10 frames to 100.
Error.stackTraceLimit = 10;

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
