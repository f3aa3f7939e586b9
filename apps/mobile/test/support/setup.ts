import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';

// FlashList's setup gives rows a size, but it also replaces the component with an export that 2.0.2 lacks.
jest.dontMock('@shopify/flash-list');
jest.mock('react-native-worklets', () => jest.requireActual<object>('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual<object>('react-native-keyboard-controller/jest'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual<object>('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-crypto', () => ({
  randomUUID: () => jest.requireActual<typeof import('node:crypto')>('node:crypto').randomUUID(),
}));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: () => Promise.resolve({ isConnected: true }),
  addNetworkStateListener: () => ({ remove: jest.fn() }),
}));
jest.mock('axios', () => {
  const axios = jest.requireActual<typeof import('axios').default>('axios');
  axios.defaults.adapter = (config) =>
    jest.requireActual<typeof import('./fake-server')>('./fake-server').answer(config);
  return axios;
});
jest.mock('expo-location', () => {
  const permission = () => Promise.resolve({ status: 'granted', granted: true, canAskAgain: true });
  const inUtrecht = () =>
    Promise.resolve({
      coords: { latitude: 52.0907, longitude: 5.1214, accuracy: 10 },
      timestamp: Date.now(),
    });
  return {
    ...jest.requireActual<object>('expo-location'),
    getForegroundPermissionsAsync: jest.fn(permission),
    requestForegroundPermissionsAsync: jest.fn(permission),
    getCurrentPositionAsync: jest.fn(inUtrecht),
    getLastKnownPositionAsync: jest.fn(() => Promise.resolve(null)),
    watchPositionAsync: jest.fn(() => Promise.resolve({ remove: jest.fn() })),
  };
});

configure({ asyncUtilTimeout: 10_000 });
