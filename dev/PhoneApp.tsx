import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { App } from '../src/App';
import { createDeviceServices } from '../src/services/device/createDeviceServices';
import { FakePushGateway } from './fakes/FakePushGateway';
import { createDevSettings } from './settings';

const metroHost = new URL(`http://${Constants.expoConfig?.hostUri}`).hostname;
const services = {
  ...createDeviceServices(
    createDevSettings(metroHost),
    process.env.EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN,
  ),
  pushGateway: new FakePushGateway(),
};

export default function PhoneApp(): ReactElement {
  return <App services={services} />;
}
