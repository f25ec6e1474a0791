import type { Settings } from '../settings';
import { expoClipboard } from './expo/clipboard';
import { nativeDatePicker } from './expo/datePicker';
import { expoHaptics } from './expo/haptics';
import { expoKeepAwake } from './expo/keepAwake';
import { expoIncomingLinks, expoUrlOpener } from './expo/linking';
import { expoLocation } from './expo/location';
import { expoNetwork } from './expo/network';
import { expoPhotoPicker } from './expo/photoPicker';
import { expoQrScanner } from './expo/qrScanner';
import { expoTokenStore } from './expo/tokenStore';
import { expoPushGateway } from './expoPushGateway';
import { createMapboxMap } from './mapbox/createMapboxMap';
import type { Services } from './services';

export function createDeviceServices(
  settings: Settings,
  mapboxAccessToken: string | undefined,
): Services {
  return {
    settings,
    MapView: createMapboxMap(mapboxAccessToken),
    pushGateway: expoPushGateway,
    tokenStore: expoTokenStore,
    location: expoLocation,
    network: expoNetwork,
    qrScanner: expoQrScanner,
    datePicker: nativeDatePicker,
    photoPicker: expoPhotoPicker,
    urlOpener: expoUrlOpener,
    incomingLinks: expoIncomingLinks,
    haptics: expoHaptics,
    keepAwake: expoKeepAwake,
    clipboard: expoClipboard,
  };
}
