import { FakeIncomingLinks } from '../fakes/FakeIncomingLinks';
import { FakeLocationProvider } from '../fakes/FakeLocationProvider';
import { FakeNetworkMonitor } from '../fakes/FakeNetworkMonitor';
import { FakePushGateway } from '../fakes/FakePushGateway';
import { FakeQrScanner } from '../fakes/FakeQrScanner';
import { FakeUrlOpener } from '../fakes/FakeUrlOpener';

export interface FakeServices {
  incomingLinks: FakeIncomingLinks;
  location: FakeLocationProvider;
  network: FakeNetworkMonitor;
  pushGateway: FakePushGateway;
  qrScanner: FakeQrScanner;
  urlOpener: FakeUrlOpener;
}

export type FakeServiceOverrides = { [Name in keyof FakeServices]?: Partial<FakeServices[Name]> };

declare global {
  interface Window {
    /** Lets Playwright and the browser console control the fakes. */
    fakeServices: FakeServices;
    /** Initial field values of the fakes, which Playwright sets before the app loads. */
    fakeServiceOverrides?: FakeServiceOverrides;
  }
}

export function installFakeServices(onOpen: (target: string) => void): FakeServices {
  const fakes: FakeServices = {
    incomingLinks: new FakeIncomingLinks(),
    location: new FakeLocationProvider(),
    network: new FakeNetworkMonitor(),
    pushGateway: new FakePushGateway(),
    qrScanner: new FakeQrScanner(),
    urlOpener: new FakeUrlOpener(onOpen),
  };
  for (const name of Object.keys(fakes) as (keyof FakeServices)[]) {
    Object.assign(fakes[name], window.fakeServiceOverrides?.[name]);
  }
  window.addEventListener('online', () => fakes.network.setConnected(true));
  window.addEventListener('offline', () => fakes.network.setConnected(false));
  window.fakeServices = fakes;
  return fakes;
}
