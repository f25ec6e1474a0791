import { FakeIncomingLinks } from '../../dev/fakes/FakeIncomingLinks';
import { FakeLocationProvider } from '../../dev/fakes/FakeLocationProvider';
import { FakeNetworkMonitor } from '../../dev/fakes/FakeNetworkMonitor';
import { FakePushGateway } from '../../dev/fakes/FakePushGateway';
import { FakeQrScanner } from '../../dev/fakes/FakeQrScanner';
import { FakeUrlOpener } from '../../dev/fakes/FakeUrlOpener';
import type { Services } from '../../src/services/device/services';
import type {
  DatePickerOptions,
  PhotoPickResult,
  PhotoSource,
  TokenStore,
} from '../../src/services/device/types';
import { API_URL } from '../server';
import { FakeMap } from './FakeMap';

function createMemoryTokenStore(): TokenStore {
  const items = new Map<string, string>();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    deleteItem: async (key) => void items.delete(key),
  };
}

class FakeKeepAwake {
  lockCount = 0;

  acquireLock() {
    this.lockCount += 1;
    return () => {
      this.lockCount -= 1;
    };
  }
}

export function createFakeServices() {
  return {
    settings: { apiUrl: API_URL, emergencyNumber: '911', defaultCountry: 'US' },
    MapView: FakeMap,
    pushGateway: new FakePushGateway(),
    tokenStore: createMemoryTokenStore(),
    location: new FakeLocationProvider(),
    network: new FakeNetworkMonitor(),
    qrScanner: new FakeQrScanner(),
    datePicker: {
      presentation: 'dialog',
      openDialog: jest.fn<Promise<Date | null>, [DatePickerOptions]>(async () => null),
    },
    photoPicker: {
      pickPhoto: jest.fn<Promise<PhotoPickResult>, [PhotoSource]>(async () => ({
        status: 'cancelled',
      })),
    },
    urlOpener: new FakeUrlOpener(),
    incomingLinks: new FakeIncomingLinks(),
    haptics: { playFeedback: jest.fn() },
    keepAwake: new FakeKeepAwake(),
    clipboard: { copyText: jest.fn<Promise<void>, [string]>(async () => undefined) },
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
