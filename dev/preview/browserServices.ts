import type {
  ConnectivityMonitor,
  KeyValueStorage,
} from '../../src/services/deviceServices';
import type { DeviceServices } from '../../src/services/services';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import {
  browserDocumentPicker,
  browserPhotoPicker,
} from './browserFilePickers';
import { browserNotifications } from './browserNotifications';

const TOKEN_KEY = 'token';

const browserStorage: KeyValueStorage = {
  getItem: key => Promise.resolve(localStorage.getItem(key)),
  setItem(key, value) {
    localStorage.setItem(key, value);
    return Promise.resolve();
  },
  removeItem(key) {
    localStorage.removeItem(key);
    return Promise.resolve();
  },
  getAllKeys: () => Promise.resolve(Object.keys(localStorage)),
};

const connectivity: ConnectivityMonitor = {
  subscribe(listener) {
    const controller = new AbortController();
    const reportState = () => listener(navigator.onLine);
    window.addEventListener('online', reportState, controller);
    window.addEventListener('offline', reportState, controller);
    reportState();
    return () => controller.abort();
  },
};

export const browserServices: DeviceServices = {
  storage: browserStorage,
  connectivity,
  tokenStore: {
    readToken: () => browserStorage.getItem(TOKEN_KEY),
    writeToken: token => browserStorage.setItem(TOKEN_KEY, token),
    clearToken: () => browserStorage.removeItem(TOKEN_KEY),
  },
  photoPicker: browserPhotoPicker,
  documentPicker: browserDocumentPicker,
  documentViewer: {
    openPdf(url) {
      window.open(url, '_blank');
      return Promise.resolve();
    },
  },
  fileCache: { clearFiles: () => Promise.resolve() },
  DateTimePicker: BrowserDateTimePicker,
  notifications: browserNotifications,
  haptics: { triggerFeedback: () => undefined },
};
