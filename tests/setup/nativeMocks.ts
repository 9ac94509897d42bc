jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

// expo-router/testing-library installs this module in place of Reanimated. It lacks
// useReducedMotion and resets shared values on each render, so Reanimated's Jest mode replaces it.
jest.mock('react-native-reanimated/mock', () => {
  const reanimated = jest.requireActual('react-native-reanimated');
  return { ...reanimated, __esModule: true, default: { ...reanimated.default } };
});

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Jest has no layout engine. The jestSetup file of FlashList 2.0.2 stubs the same functions, but
// also replaces FlashList with an export that does not exist.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const listLayout = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => listLayout,
    measureFirstChildLayout: () => listLayout,
    measureItemLayout: () => ({ ...listLayout, height: 100 }),
  };
});

// The preset's AppState never calls a listener. This one handles the native event, as the real
// module does.
jest.mock('react-native/Libraries/AppState/AppState', () => {
  const { DeviceEventEmitter } = jest.requireActual('react-native');
  const appState = {
    currentState: 'active',
    addEventListener: (type: string, listener: (status: string) => void) =>
      DeviceEventEmitter.addListener('appStateDidChange', (event: { app_state: string }) => {
        appState.currentState = event.app_state;
        if (type === 'change') {
          listener(event.app_state);
        }
      }),
  };
  return { __esModule: true, default: appState };
});
