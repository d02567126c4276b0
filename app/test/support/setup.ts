// The libraries' own mocks. A plugin's test mocks the other native libraries that it uses.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// Gestures need a real pointer, so the swipe is tested in the browser.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () => (props) => props.children);

// Queries match text as written. lineBreaks.test.tsx covers the joiners that Android gets.
jest.mock('../../src/utils/wordJoiner', () => ({ insertWordJoiners: (text) => text }));

// The query cache's five-minute timers would keep a finished test run alive.
jest.requireActual('@tanstack/react-query').timeoutManager.setTimeoutProvider({
  setTimeout(callback, delay) {
    const timer = setTimeout(callback, delay);
    timer.unref?.();
    return timer;
  },
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay),
  clearInterval: (timer) => clearInterval(timer),
});
