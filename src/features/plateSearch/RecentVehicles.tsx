import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryView } from '../../components/ui';
import { useFleet } from '../vehicles/queries';
import { MatchList } from './MatchList';
import { MatchListSkeleton } from './MatchListSkeleton';

/** The content of the search screen until enough characters have been typed. */
export function RecentVehicles({ plateKey }: { plateKey: string }): ReactNode {
  const { t } = useTranslation('plateSearch');
  const recentVehicles = useFleet();
  return (
    <QueryView query={recentVehicles} skeleton={<MatchListSkeleton />}>
      {(vehicles) =>
        vehicles.length === 0 ? (
          <EmptyState icon="locate" title={t('start.title')} message={t('start.message')} />
        ) : (
          <MatchList title={t('recent')} vehicles={vehicles} plateKey={plateKey} />
        )
      }
    </QueryView>
  );
}
