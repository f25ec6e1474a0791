import { parseSettings, type Settings } from '../src/services/settings';

/** The dev API runs on `metroHost`, the machine that served the bundle. */
export function createDevSettings(metroHost: string): Settings {
  const apiPort = process.env.EXPO_PUBLIC_DEV_API_PORT ?? '8000';
  return parseSettings({
    apiUrl: process.env.EXPO_PUBLIC_API_URL ?? `http://${metroHost}:${apiPort}`,
    // A fictional number, so that a tap during development calls nobody.
    emergencyNumber: process.env.EXPO_PUBLIC_EMERGENCY_NUMBER ?? '555-0100',
    defaultCountry: process.env.EXPO_PUBLIC_DEFAULT_COUNTRY ?? 'US',
  });
}
