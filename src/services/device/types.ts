import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { PermissionGate } from './permission';

export type Unsubscribe = () => void;

/** Encrypted key-value storage for session tokens. */
export interface TokenStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface LocationProvider extends PermissionGate {
  /** Never prompts. Resolves to null without permission, on failure, or after `timeoutMs`. */
  getCurrentCoordinates(timeoutMs: number): Promise<Coordinates | null>;
  /** Never prompts. Without permission, `listener` is not called. */
  watchCoordinates(listener: (coordinates: Coordinates) => void): Unsubscribe;
}

export interface NetworkMonitor {
  checkConnection(): Promise<boolean>;
  watchConnection(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface ViewfinderProps {
  isTorchOn: boolean;
  /** Called for every frame that holds a QR code, so many times for one code. */
  onScan: (text: string) => void;
  /** Called if the camera cannot start. */
  onError: () => void;
  style?: StyleProp<ViewStyle>;
}

export interface QrScanner extends PermissionGate {
  Viewfinder: ComponentType<ViewfinderProps>;
}

export interface DatePickerOptions {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

export interface InlineDatePickerProps extends DatePickerOptions {
  onChange: (value: Date) => void;
}

/** Android opens a system dialog; iOS has a view that the app places in a sheet. */
export type DatePicker =
  | { presentation: 'dialog'; openDialog(options: DatePickerOptions): Promise<Date | null> }
  | { presentation: 'inline'; InlinePicker: ComponentType<InlineDatePickerProps> };

export type PhotoSource = 'camera' | 'library';

export interface PickedPhoto {
  /** Local URI for a preview. */
  uri: string;
  /** Part for a multipart upload: `formData.append(name, file)`. */
  file: Blob;
}

export type PhotoPickResult =
  { status: 'picked'; photo: PickedPhoto } | { status: 'cancelled' } | { status: 'denied' };

export interface PhotoPicker {
  /** Prompts for the camera permission if needed. Rejects if the image cannot be decoded. */
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
}

export interface UrlOpener {
  /** Resolves to false if no installed app opens `url`. */
  openUrl(url: string): Promise<boolean>;
  openSettings(): Promise<void>;
}

/** Links that other apps and the system camera send to this app. */
export interface IncomingLinks {
  getInitialUrl(): Promise<string | null>;
  watchUrls(listener: (url: string) => void): Unsubscribe;
}

/** `alarm` is a long vibration that can be felt in a pocket. */
export type HapticFeedback = 'impact' | 'success' | 'warning' | 'error' | 'alarm';

export interface Haptics {
  playFeedback(feedback: HapticFeedback): void;
}

export interface KeepAwake {
  /** Keeps the screen on until the returned function is called. */
  acquireLock(): Unsubscribe;
}

export interface Clipboard {
  copyText(text: string): Promise<void>;
}
