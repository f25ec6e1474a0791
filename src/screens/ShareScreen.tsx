import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectivityBanner } from '../components/ConnectivityBanner';
import {
  QueryView,
  RowGroupSkeleton,
  Screen,
  ScrollContent,
  SkeletonGroup,
} from '../components/ui';
import { CodeCardSkeleton } from '../features/codes/CodeCard';
import { MemberList } from '../features/sharing/MemberList';
import { useShare } from '../features/sharing/queries';
import { ShareCodeSection } from '../features/sharing/ShareCodeSection';
import { useVehicle } from '../features/vehicles/queries';
import { VehicleUnavailable } from '../features/vehicles/VehicleUnavailable';
import type { StackScreenProps } from '../lib/routes';
import { isNotFoundError } from '../services/api/errors';

export function ShareScreen({ route }: StackScreenProps<'Share'>): ReactNode {
  const { vehicleId } = route.params;
  const { t } = useTranslation(['sharing', 'navigation']);
  const shareQuery = useShare(vehicleId);
  const plate = useVehicle(vehicleId).data?.plate ?? t('thisVehicle');

  const skeleton = (
    <SkeletonGroup>
      <CodeCardSkeleton />
      <RowGroupSkeleton rowCount={2} />
    </SkeletonGroup>
  );

  return (
    <Screen title={t('title')}>
      <ScrollContent onRefresh={shareQuery.refetch}>
        {isNotFoundError(shareQuery.error) ? (
          <VehicleUnavailable />
        ) : (
          <QueryView query={shareQuery} skeleton={skeleton}>
            {(share) => (
              <>
                <ConnectivityBanner message={t('navigation:connectivity.readOnly')} />
                <ShareCodeSection vehicleId={vehicleId} plate={plate} share={share} />
                <MemberList vehicleId={vehicleId} share={share} />
              </>
            )}
          </QueryView>
        )}
      </ScrollContent>
    </Screen>
  );
}
