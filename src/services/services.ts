import type {
  ConnectivityMonitor,
  DateTimePicker,
  DocumentPicker,
  DocumentViewer,
  FileCache,
  Haptics,
  KeyValueStorage,
  LocalNotifications,
  PhotoPicker,
  TokenStore,
} from './deviceServices';
import type { VendorServices } from './vendorServices';

export interface DeviceServices {
  tokenStore: TokenStore;
  storage: KeyValueStorage;
  connectivity: ConnectivityMonitor;
  photoPicker: PhotoPicker;
  documentPicker: DocumentPicker;
  documentViewer: DocumentViewer;
  fileCache: FileCache;
  DateTimePicker: DateTimePicker;
  notifications: LocalNotifications;
  haptics: Haptics;
}

/** Everything that an entry point passes to `App`. */
export interface Services extends DeviceServices, VendorServices {
  /** The API's origin, without a trailing slash. */
  apiUrl: string;
  supportEmail: string;
}
