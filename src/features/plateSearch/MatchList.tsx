import type { ReactNode } from 'react';

import { SectionHeader } from '../../components/ui';
import { useServerTime } from '../../lib/serverClock';
import type { VehicleSummary } from '../vehicles/types';
import { MatchCard } from './MatchCard';
import { MATCH_REFRESH_INTERVAL_MS } from './usePlateSearch';

interface MatchListProps {
  title: string;
  vehicles: VehicleSummary[];
  plateKey: string;
}

export function MatchList({ title, vehicles, plateKey }: MatchListProps): ReactNode {
  const serverTime = useServerTime(MATCH_REFRESH_INTERVAL_MS);
  return (
    <>
      <SectionHeader title={title} />
      {vehicles.map((vehicle) => (
        <MatchCard key={vehicle.id} vehicle={vehicle} plateKey={plateKey} serverTime={serverTime} />
      ))}
    </>
  );
}
