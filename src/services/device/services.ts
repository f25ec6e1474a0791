import type { ComponentType } from 'react';

import type { Settings } from '../settings';
import type { MapProps } from './map';
import type { PushGateway } from './pushGateway';
import type {
  Clipboard,
  DatePicker,
  Haptics,
  IncomingLinks,
  KeepAwake,
  LocationProvider,
  NetworkMonitor,
  PhotoPicker,
  QrScanner,
  TokenStore,
  UrlOpener,
} from './types';

/** Everything that touches the device or an outside service. An entry point passes it to `App`. */
export interface Services {
  settings: Settings;
  MapView: ComponentType<MapProps>;
  pushGateway: PushGateway;
  tokenStore: TokenStore;
  location: LocationProvider;
  network: NetworkMonitor;
  qrScanner: QrScanner;
  datePicker: DatePicker;
  photoPicker: PhotoPicker;
  urlOpener: UrlOpener;
  incomingLinks: IncomingLinks;
  haptics: Haptics;
  keepAwake: KeepAwake;
  clipboard: Clipboard;
}
