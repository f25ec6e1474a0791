import { type CountryCode, isSupportedCountry } from 'libphonenumber-js';

export interface Settings {
  /** Base URL of the server, without a trailing slash. */
  apiUrl: string;
  emergencyNumber: string;
  /** Country of phone numbers that are typed without a calling code. */
  defaultCountry: CountryCode;
}

export function parseSettings(values: Partial<Record<keyof Settings, string>>): Settings {
  const { apiUrl, emergencyNumber, defaultCountry } = values;
  if (!apiUrl || !emergencyNumber || !defaultCountry || !isSupportedCountry(defaultCountry)) {
    throw new Error(
      `Invalid settings: apiUrl=${apiUrl}, emergencyNumber=${emergencyNumber}, defaultCountry=${defaultCountry}`,
    );
  }
  return { apiUrl: apiUrl.replace(/\/+$/, ''), emergencyNumber, defaultCountry };
}
