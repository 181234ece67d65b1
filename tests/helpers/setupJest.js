require('react-native-gesture-handler/jestSetup');

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// FlashList 2.0.2 ships a broken jestSetup. Remove this mock once a release fixes it.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewportLayout = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewportLayout,
    measureFirstChildLayout: () => viewportLayout,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 84 }),
  };
});

// @react-navigation/stack logs this on import. Remove the filter once it drops InteractionManager.
const logWarning = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).startsWith('InteractionManager')) logWarning(message, ...details);
};

// A test that expects an error log clears this mock.
let errorLog;
beforeEach(() => {
  errorLog = jest.spyOn(console, 'error');
});
afterEach(() => {
  const loggedErrors = errorLog.mock.calls.map(([message]) => String(message));
  errorLog.mockRestore();
  expect(loggedErrors).toEqual([]);
});
