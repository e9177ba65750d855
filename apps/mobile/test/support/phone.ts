// Stands in for the native modules that every screen needs. A test mocks any others itself.
import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

/* eslint-disable @typescript-eslint/no-require-imports -- Jest's mock factories cannot import */
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () => ({
  ...require('react-native-keyboard-controller/jest'),
  KeyboardAvoidingView: 'KeyboardAvoidingView',
}));
/* eslint-enable @typescript-eslint/no-require-imports */

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const expoConfig = { scheme: 'breakfast', extra: { apiUrl: globalThis.standIn.url } };
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
});

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: jest.fn(),
  addEventListener: jest.fn(() => ({ remove() {} })),
}));

jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(async () => ({ isConnected: true })),
  addNetworkStateListener: jest.fn(() => ({ remove() {} })),
}));

// The preset's own stand-in gives zeros, so every Idempotency-Key would be the same.
jest.mock('expo-crypto', () => ({
  getRandomValues: jest.requireActual('node:crypto').randomFillSync,
}));

// Node has these, and Hermes may not.
for (const [holder, names] of [
  [
    Intl,
    'DisplayNames ListFormat Locale PluralRules RelativeTimeFormat Segmenter supportedValuesOf',
  ],
  [Array.prototype, 'toSorted'],
  [Array, 'fromAsync'],
  [Object, 'groupBy'],
  [Map, 'groupBy'],
  [String.prototype, 'isWellFormed toWellFormed'],
] as const) {
  names.split(' ').forEach((name) => Reflect.deleteProperty(holder, name));
}

configure({ asyncUtilTimeout: 30_000 });
