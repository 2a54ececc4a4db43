import { act } from '@testing-library/react-native';

import { createFakeVendorServices } from '../../dev/createFakeVendorServices';
import { ListenerSet } from '../../dev/ListenerSet';
import type { PickedFile, PickResult } from '../../src/services/deviceServices';
import type { Services } from '../../src/services/services';

/** In-memory device services. Rendering the app twice with the same device is a restart. */
export function createFakeDevice(apiUrl: string) {
  const items = new Map<string, string>();
  const connectivityListeners = new ListenerSet<boolean>();
  const taps = new ListenerSet<string>();
  const state: { token: string | null; isOnline: boolean } = {
    token: 'token',
    isOnline: true,
  };

  const services = {
    apiUrl,
    ...createFakeVendorServices(() => Promise.resolve(true)),
    tokenStore: {
      readToken: () => Promise.resolve(state.token),
      writeToken: token => Promise.resolve(void (state.token = token)),
      clearToken: () => Promise.resolve(void (state.token = null)),
    },
    storage: {
      getItem: key => Promise.resolve(items.get(key) ?? null),
      setItem: (key, value) => Promise.resolve(void items.set(key, value)),
      removeItem: key => Promise.resolve(void items.delete(key)),
      getAllKeys: () => Promise.resolve([...items.keys()]),
    },
    connectivity: {
      subscribe(listener) {
        listener(state.isOnline);
        return connectivityListeners.subscribe(listener);
      },
    },
    photoPicker: {
      pickPhotos: jest.fn<Promise<PickResult>, [number]>(),
      takePhoto: jest.fn<Promise<PickResult>, []>(),
      openSystemSettings: jest.fn(),
    },
    documentPicker: { pickPdf: jest.fn<Promise<PickedFile | null>, []>() },
    documentViewer: { openPdf: jest.fn() },
    fileCache: { clearFiles: jest.fn() },
    notifications: {
      requestPermission: jest.fn(() => Promise.resolve(true)),
      showNotification: jest.fn(),
      clearNotifications: jest.fn(),
      subscribeToTaps: taps.subscribe,
    },
    haptics: { triggerFeedback: jest.fn() },
    DateTimePicker: () => null,
  } satisfies Services;

  function setOnline(isOnline: boolean) {
    state.isOnline = isOnline;
    act(() => connectivityListeners.emitValue(isOnline));
  }

  return { services, state, items, taps, setOnline };
}
