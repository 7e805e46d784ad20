import { setUpTests } from 'react-native-reanimated';

setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);

// @gorhom/bottom-sheet passes dependency arrays to Reanimated for its web
// build, and looks up a native view handle that the test renderer lacks.
const BOTTOM_SHEET_WARNINGS =
  /Dependencies should only be used on the web|Couldn't find the scrollable node handle id/;
const printWarning = console.warn;
console.warn = (...values: unknown[]) => {
  if (!BOTTOM_SHEET_WARNINGS.test(String(values[0]))) {
    printWarning(...values);
  }
};
