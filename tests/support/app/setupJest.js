import { configure } from '@testing-library/react-native';

// Native modules only; the app's own modules are never mocked.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  useCameraPermissions: jest.fn(() => [{ granted: false, status: 'denied' }]),
}));

// Loading a route can block this process for longer than the emulators keep an idle connection, and a request on the
// closed connection would fail.
const nodeFetch = globalThis.fetch;
globalThis.fetch = (url, options) =>
  nodeFetch(url, { ...options, headers: { ...options?.headers, connection: 'close' } });

// With a cold cache, the first screen is compiled while a test waits for it.
configure({ asyncUtilTimeout: 90_000 });

// Updates arrive from the emulators at any moment, outside act(); the tests wait for what appears on screen.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
