import type { ComponentType } from 'react';

export type Unsubscribe = () => void;

/** Holds the session token in the device keychain. */
export interface TokenStore {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

/** Holds the query cache, drafts and preferences. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface ConnectivityMonitor {
  /** Calls `listener` with the current state, then after each change. An unknown state counts as online. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface PickedFile {
  /** Displayable by `Image` when the file is a photo. */
  uri: string;
  /** The original file name, in any script. */
  name: string;
  sizeBytes: number;
  /** Appends the content to `form` as the multipart field `file`. */
  appendToForm(form: FormData): void;
}

export type PickResult =
  | { status: 'picked'; files: PickedFile[] }
  | { status: 'cancelled' }
  | { status: 'denied' };

/** Returns JPEG or PNG files in the order picked. Rejects on any failure other than cancellation or denial. */
export interface PhotoPicker {
  pickPhotos(selectionLimit: number): Promise<PickResult>;
  takePhoto(): Promise<PickResult>;
  openSystemSettings(): Promise<void>;
}

export interface DocumentPicker {
  /** Resolves to null when the user cancels. */
  pickPdf(): Promise<PickedFile | null>;
}

export interface DocumentViewer {
  /** Downloads the PDF at `url` and opens it in the system viewer. */
  openPdf(url: string, title: string): Promise<void>;
}

export interface FileCache {
  /** Deletes downloaded documents, copies of picked files and cached photos. */
  clearFiles(): Promise<void>;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  accessibilityLabel: string;
  /** Wall-clock text: `YYYY-MM-DD` in date mode, `HH:MM` in time mode. It is never converted between time zones. */
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  colorScheme: 'light' | 'dark';
  onChange: (value: string) => void;
  /** Called when a picker that is a dialog has closed. */
  onClose: () => void;
}

/** Mounted below its field while open: inline on iOS, a dialog on Android. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;

export interface LocalNotification {
  /** Showing the same id twice replaces the first notification. */
  id: string;
  title: string;
  body: string;
  /** The `fanlight://` link that a tap opens. */
  link: string;
}

export interface LocalNotifications {
  /** Resolves to false when the user refuses. */
  requestPermission(): Promise<boolean>;
  /** Does nothing without permission. */
  showNotification(notification: LocalNotification): Promise<void>;
  clearNotifications(): Promise<void>;
  /** Reports taps, including the one that launched the app. */
  subscribeToTaps(listener: (link: string) => void): Unsubscribe;
}

export interface Haptics {
  triggerFeedback(outcome: 'success' | 'error'): void;
}
