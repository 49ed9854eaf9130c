import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface NetworkService {
  /** Reports the current state, then each change. Returns the unsubscribe function. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export interface Coordinates {
  lat: number;
  lng: number;
}

export type LocationFailure =
  'permissionDenied' | 'servicesDisabled' | 'unavailable';

export type LocationResult =
  { status: 'found'; coordinates: Coordinates } | { status: LocationFailure };

export interface LocationService {
  /** Requests permission if needed, and retries once at low accuracy after a timeout. Never rejects. */
  getCurrentPosition(): Promise<LocationResult>;
  openLocationSettings(): Promise<void>;
}

/** `blocked` means that the system no longer prompts, so only its settings can grant the permission. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked';

export interface ViewfinderHandle {
  /** Resolves to the URI of a temporary file, to pass to `saveCompressedPhoto`. */
  capturePhoto(): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  isActive: boolean;
  /** Called when the device has no camera or the capture session fails. */
  onError: () => void;
  style?: StyleProp<ViewStyle>;
}

export interface CameraService {
  /** Reads the permission without prompting. */
  hasPermission(): boolean;
  requestPermission(): Promise<PermissionStatus>;
  Viewfinder: ComponentType<ViewfinderProps>;
}

export interface GalleryService {
  /** Resolves to at most `selectionLimit` URIs, or to none if the picker is dismissed. */
  pickPhotos(selectionLimit: number): Promise<string[]>;
}

/**
 * Draft photos in app storage. They are addressed by file name, because the
 * absolute path of app storage changes when iOS updates the app.
 */
export interface PhotoFileService {
  /**
   * Re-encodes `sourceUri` as a JPEG of at most 1600 px and about 1 MB, deletes
   * the source if it is the app's own temporary file, and resolves to the file name.
   */
  saveCompressedPhoto(sourceUri: string): Promise<string>;
  getPhotoUri(fileName: string): string;
  hasPhoto(fileName: string): boolean;
  /** Creates the multipart body with the file in the field `photo`. */
  createUploadBody(fileName: string): FormData;
  deletePhoto(fileName: string): void;
  deleteAllPhotos(): void;
}

/** Dates are calendar days in `YYYY-MM-DD` format, independent of the device's time zone. */
export interface DatePickerProps {
  date: string;
  minimumDate: string;
  maximumDate: string;
  /** BCP 47 language tag. */
  language: string;
  onSelect: (date: string) => void;
  onDismiss: () => void;
}

export interface HapticsService {
  playSelection(): void;
  playSuccess(): void;
  playError(): void;
}

export interface SystemService {
  /** The device's preferred language as a BCP 47 tag. */
  getLanguageTag(): string;
  hideSplashScreen(): void;
  openAppSettings(): Promise<void>;
  /** Rejects if no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  shareText(content: { title: string; message: string }): Promise<void>;
  /** For content that may exceed Android's size limit on shared text. */
  shareJsonFile(file: {
    title: string;
    fileName: string;
    json: string;
  }): Promise<void>;
  /** A shared file is kept until this call, because the receiving app may read it late. */
  deleteSharedFiles(): void;
}

/** Everything that the app needs from the device. The entry point supplies it. */
export interface DeviceServices {
  camera: CameraService;
  /** Visible while mounted: a dialog on Android, an inline calendar on iOS. */
  DatePicker: ComponentType<DatePickerProps>;
  gallery: GalleryService;
  haptics: HapticsService;
  location: LocationService;
  network: NetworkService;
  photoFiles: PhotoFileService;
  storage: KeyValueStorage;
  system: SystemService;
}

export interface AppConfig {
  /** The API's origin, without a trailing slash. The WebSocket URL derives from it. */
  apiUrl: string;
}
