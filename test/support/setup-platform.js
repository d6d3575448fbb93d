require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));

// Reanimated's mock, which expo-router's test library installs, lacks this hook.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));

// The test renderer has no layout, so lists are given a viewport of 100 rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureViewport = () => ({ x: 0, y: 0, width: 390, height: 5000 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureViewport,
    measureFirstChildLayout: measureViewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 50 }),
  };
});

// With Node's Buffer in scope, the library takes Expo's UTF-8-only TextDecoder for a complete one.
jest.mock('@exodus/bytes/encoding.js', () => {
  const nodeBuffer = globalThis.Buffer;
  globalThis.Buffer = undefined;
  jest.requireActual('@exodus/bytes/utf8.js');
  globalThis.Buffer = nodeBuffer;
  return jest.requireActual('@exodus/bytes/encoding.js');
});
