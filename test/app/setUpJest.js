import '@testing-library/react-native';
import { format } from 'node:util';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

const consoleMessages = [];

beforeEach(() => {
  // The app syncs and animates on real timers, so it also renders between two act calls.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  for (const method of ['error', 'warn']) {
    jest
      .spyOn(console, method)
      .mockImplementation((...values) =>
        consoleMessages.push(format(...values)),
      );
  }
});

// A warning fails the test that caused it. A test that expects one mocks the console method itself.
afterEach(() => {
  expect(consoleMessages.splice(0)).toEqual([]);
});

// React captures a stack trace for each element, which is slow at Jest's limit of 100 frames.
Error.stackTraceLimit = 10;

// Each export of react-native is a getter that calls require, which is slow under Jest.
jest.mock('react-native', () => {
  const actualExports = jest.requireActual('react-native');
  const cachedExports = {};
  return new Proxy(actualExports, {
    get: (_, name) => (cachedExports[name] ??= actualExports[name]),
  });
});
