import type {ComponentType, RefObject} from 'react';
import type {View} from 'react-native';

import type {HtmlViewProps} from './htmlView';
import type {PushGateway} from './pushGateway';

export type Unsubscribe = () => void;
export type HttpHeaders = Record<string, string>;

export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all `entries` in one transaction. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface Credentials {
  userId: string;
  token: string;
}

export interface Keychain {
  getCredentials(): Promise<Credentials | null>;
  setCredentials(credentials: Credentials): Promise<void>;
  clearCredentials(): Promise<void>;
}

export interface Device {
  /** ISO 639 codes, most preferred first. */
  getLanguageCodes(): string[];
  getTimeZone(): string;
  getAppVersion(): string;
  /** Calls `listener` with the current state, then on each change. */
  onConnectivityChange(listener: (isOnline: boolean) => void): Unsubscribe;
  onForeground(listener: () => void): Unsubscribe;
  openUrl(url: string): Promise<void>;
  playHapticTap(): void;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): () => void;
}

export type NotificationPermission = 'granted' | 'requestable' | 'blocked';

export interface Permissions {
  /** Prompts if the system still allows it, and resolves to whether access is granted. */
  requestCamera(): Promise<boolean>;
  checkNotifications(): Promise<NotificationPermission>;
  requestNotifications(): Promise<NotificationPermission>;
  openSettings(): Promise<void>;
}

/** Temporary file URIs (none if the user cancelled), or 'denied' if the system refused access. */
export type PickerResult = string[] | 'denied';

export interface PhotoPicker {
  takePhoto(): Promise<PickerResult>;
  pickFromLibrary(maxCount: number): Promise<PickerResult>;
}

export interface ResizeOptions {
  maxSidePixels: number;
  /** From 0 to 1. */
  quality: number;
}

export interface ImageResizer {
  /**
   * Resolves to the temporary URI of an upright JPEG without metadata, and never scales up.
   * Deletes the picker's copy at `uri`, which can contain GPS tags.
   */
  resizeToJpeg(uri: string, options: ResizeOptions): Promise<string>;
}

/** The app's own copies of photos, in one directory per user that the system never purges. */
export interface PhotoFiles {
  /** Moves the file at `temporaryUri` and resolves to its new URI. */
  saveFile(
    userId: string,
    photoId: string,
    temporaryUri: string,
  ): Promise<string>;
  /** Resolves to file URIs by photo id. */
  listFiles(userId: string): Promise<Record<string, string>>;
  deleteFile(userId: string, photoId: string): Promise<void>;
  deleteAllFiles(userId: string): Promise<void>;
}

export interface UploadRequest {
  url: string;
  headers: HttpHeaders;
  clientId: string;
  fileUri: string;
  timeoutMs: number;
  signal?: AbortSignal;
}

export interface PhotoUploader {
  /** Posts the multipart fields `clientId` and `file`. Resolves to the HTTP status; rejects if there is no response. */
  uploadFile(request: UploadRequest): Promise<number>;
}

export interface ImageCache {
  prefetchImages(urls: string[], headers: HttpHeaders): Promise<void>;
  clearImages(): Promise<void>;
}

export interface DownloadRequest {
  url: string;
  headers: HttpHeaders;
  fileName: string;
  mimeType: string;
}

/** Each `share` method opens the share sheet, and resolves when it closes, also if the user cancels. */
export interface Sharing {
  shareViewAsImage(
    view: RefObject<View | null>,
    fileName: string,
  ): Promise<void>;
  shareDownload(request: DownloadRequest): Promise<void>;
  /** Deletes the app's copy of what it shared last. */
  deleteSharedFiles(): Promise<void>;
}

export interface DatePickerProps {
  isVisible: boolean;
  date: Date;
  minimumDate: Date;
  maximumDate: Date;
  onConfirm: (date: Date) => void;
  onCancel: () => void;
}

/** Everything that the app needs from a phone. The entry point passes it to `<App>`. */
export interface Platform {
  apiUrl: string;
  fetch: (request: RequestInfo) => Promise<Response>;
  storage: KeyValueStorage;
  keychain: Keychain;
  device: Device;
  permissions: Permissions;
  photoPicker: PhotoPicker;
  imageResizer: ImageResizer;
  photoFiles: PhotoFiles;
  photoUploader: PhotoUploader;
  imageCache: ImageCache;
  sharing: Sharing;
  pushGateway: PushGateway;
  DatePicker: ComponentType<DatePickerProps>;
  HtmlView: ComponentType<HtmlViewProps>;
}
