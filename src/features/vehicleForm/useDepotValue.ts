import { useWatch } from 'react-hook-form';

import type { Depot } from '../../lib/routes';
import type { VehicleFieldProps } from './formValues';

export function useDepotValue(control: VehicleFieldProps['control']): Depot | undefined {
  const [lat, lng] = useWatch({ control, name: ['depotLat', 'depotLng'] });
  return lat === null || lng === null ? undefined : { lat, lng };
}
