import './preview.css';

import type { ReactElement } from 'react';
import { enableScreens } from 'react-native-screens';

import { App } from '../../src/App';
import { showToast } from '../../src/components/ui';
import { expoClipboard } from '../../src/services/device/expo/clipboard';
import { expoKeepAwake } from '../../src/services/device/expo/keepAwake';
import { MapWithoutToken } from '../../src/services/device/MapWithoutToken';
import type { Services } from '../../src/services/device/services';
import { BrowserMap } from '../map/BrowserMap';
import { createDevSettings } from '../settings';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserPhotoPicker } from './browserPhotoPicker';
import { browserTokenStore } from './browserTokenStore';
import { installFakeServices } from './fakeServices';

// Hides inactive tabs, as on a phone. By default a browser only covers them.
enableScreens();

const searchParams = new URLSearchParams(window.location.search);
const services: Services = {
  ...installFakeServices((target) => showToast(`A phone would open ${target}`)),
  settings: createDevSettings(window.location.hostname),
  MapView: searchParams.has('withoutMapToken') ? MapWithoutToken : BrowserMap,
  tokenStore: browserTokenStore,
  datePicker: { presentation: 'inline', InlinePicker: BrowserDatePicker },
  photoPicker: browserPhotoPicker,
  haptics: { playFeedback: () => undefined },
  keepAwake: expoKeepAwake,
  clipboard: expoClipboard,
};

export default function BrowserApp(): ReactElement {
  return <App services={services} />;
}
