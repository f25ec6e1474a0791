import type { Depot } from '../../lib/routes';
import type { Schemas } from '../../services/api/types';
import { useAddress } from '../addresses/useAddress';
import { formatCoordinates } from './depotCoordinates';

/** The depot's address, or its coordinates until a lookup succeeds. */
export function useDepotAddress(depot: Depot | undefined): Schemas['AddressResponse'] | undefined {
  const { data } = useAddress(depot);
  return data ?? (depot && { address: formatCoordinates(depot), road: null, district: null });
}
