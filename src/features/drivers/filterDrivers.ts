import { buildPlateKey } from '../vehicles/plates';
import type { Driver } from './queries';

/** A shorter list fits on one screen and needs no search field. */
export const MIN_SEARCHABLE_DRIVER_COUNT = 7;

function buildSearchKey(text: string): string {
  return buildPlateKey(text.normalize('NFD').replace(/\p{M}/gu, ''));
}

/** Matches a name, phone, e-mail or plate, ignoring case, accents, width and separators. */
export function filterDrivers(drivers: Driver[], query: string): Driver[] {
  const queryKey = buildSearchKey(query);
  if (!queryKey) return drivers;
  return drivers.filter(({ name, phone, email, vehiclePlate }) =>
    [name, phone, email, vehiclePlate].some((text) =>
      buildSearchKey(text ?? '').includes(queryKey),
    ),
  );
}
