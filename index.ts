import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { createDeviceServices } from './src/services/device/createDeviceServices';
import { parseSettings } from './src/services/settings';

const settings = parseSettings({
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  emergencyNumber: process.env.EXPO_PUBLIC_EMERGENCY_NUMBER,
  defaultCountry: process.env.EXPO_PUBLIC_DEFAULT_COUNTRY,
});
const services = createDeviceServices(settings, process.env.EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN);

registerRootComponent(() => createElement(App, { services }));
