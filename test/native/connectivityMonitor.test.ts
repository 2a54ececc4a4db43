import { DeviceEventEmitter } from 'react-native';

import { createConnectivityMonitor } from '../../src/services/native/connectivityMonitor';

// Stubs only the native module, so the library's JavaScript runs unmodified.
jest.mock('@react-native-community/netinfo', () => {
  const { NativeModules } =
    jest.requireActual<typeof import('react-native')>('react-native');
  NativeModules.RNCNetInfo = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    configure: jest.fn(),
    // Stays pending, so that every state comes from `emitNativeState`.
    getCurrentState: () => new Promise(() => undefined),
  };
  return jest.requireActual<object>('@react-native-community/netinfo');
});

const fetchSpy = jest.spyOn(globalThis, 'fetch');

function emitNativeState(isConnected: boolean | null) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { isConnected });
}

beforeEach(() => {
  fetchSpy.mockReset().mockRejectedValue(new Error('Unexpected request'));
});

test.each([
  { isConnected: true, expectedIsOnline: true },
  { isConnected: false, expectedIsOnline: false },
  { isConnected: null, expectedIsOnline: true },
])(
  'reports isOnline=$expectedIsOnline when isConnected=$isConnected',
  ({ isConnected, expectedIsOnline }) => {
    const listener = jest.fn();
    createConnectivityMonitor().subscribe(listener);

    emitNativeState(isConnected);

    expect(listener).toHaveBeenLastCalledWith(expectedIsOnline);
  },
);

test('reports the current state to a new listener', () => {
  const monitor = createConnectivityMonitor();
  monitor.subscribe(jest.fn());
  emitNativeState(false);
  const listener = jest.fn();

  monitor.subscribe(listener);

  expect(listener.mock.calls).toEqual([[false]]);
});

test('reports nothing after unsubscribing', () => {
  const listener = jest.fn();
  const unsubscribe = createConnectivityMonitor().subscribe(listener);

  unsubscribe();
  emitNativeState(false);

  expect(listener).not.toHaveBeenCalled();
});

test('sends no reachability request', () => {
  createConnectivityMonitor().subscribe(jest.fn());

  emitNativeState(true);

  expect(fetchSpy).not.toHaveBeenCalled();
});
