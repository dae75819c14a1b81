// Jest has no layout pass, so the views that measure themselves get a fixed size.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Without layout events a list would never render past its first batch.
jest.mock('react-native/Libraries/Lists/FlatList', () => {
  const { createElement } = jest.requireActual('react');
  const { default: FlatList } = jest.requireActual('react-native/Libraries/Lists/FlatList');
  return {
    __esModule: true,
    default: (props) => createElement(FlatList, { ...props, initialNumToRender: 30 }),
  };
});

// React Native sets this at start-up and its Jest preset does not. Without it, React Navigation takes its
// server path and updates its callbacks after passive effects, later than on a phone.
Object.defineProperty(globalThis, 'navigator', { value: { product: 'ReactNative' }, configurable: true });
