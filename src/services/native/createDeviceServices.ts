import { Platform } from 'react-native';

import type { DeviceServices } from '../services';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { createConnectivityMonitor } from './connectivityMonitor';
import { documentPicker } from './documentPicker';
import { documentViewer } from './documentViewer';
import { fileCache } from './fileCache';
import { haptics } from './haptics';
import { IosDateTimePicker } from './IosDateTimePicker';
import { createLocalNotifications } from './localNotifications';
import { photoPicker } from './photoPicker';
import { storage } from './storage';
import { tokenStore } from './tokenStore';

/** Registers process-wide listeners: call once, at an entry point's top level. */
export function createDeviceServices(): DeviceServices {
  return {
    tokenStore,
    storage,
    connectivity: createConnectivityMonitor(),
    photoPicker,
    documentPicker,
    documentViewer,
    fileCache,
    DateTimePicker:
      Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker,
    notifications: createLocalNotifications(),
    haptics,
  };
}
