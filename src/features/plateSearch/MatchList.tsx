import type { ReactNode } from 'react';

import { SectionHeader } from '../../components/ui';
import type { VehicleSummary } from '../vehicles/types';
import { MatchCard } from './MatchCard';

interface MatchListProps {
  title: string;
  vehicles: VehicleSummary[];
  plateKey: string;
}

export function MatchList({ title, vehicles, plateKey }: MatchListProps): ReactNode {
  return (
    <>
      <SectionHeader title={title} />
      {vehicles.map((vehicle) => (
        <MatchCard key={vehicle.id} vehicle={vehicle} plateKey={plateKey} />
      ))}
    </>
  );
}
