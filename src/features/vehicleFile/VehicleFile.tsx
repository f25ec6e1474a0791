import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectivityBanner } from '../../components/ConnectivityBanner';
import {
  QueryView,
  RowGroupSkeleton,
  ScrollContent,
  Skeleton,
  SkeletonGroup,
  Text,
} from '../../components/ui';
import { useCurrentUser } from '../../context/authentication';
import { formatDay } from '../../lib/formatTime';
import { useServerTime } from '../../lib/serverClock';
import { radii } from '../../theme';
import { LeaveShareButton } from '../sharing/LeaveShareButton';
import type { VehicleDetail, VehicleSummary } from '../vehicles/types';
import { TerminalSection } from './TerminalSection';
import { VehicleActions } from './VehicleActions';
import { VehicleOverview } from './VehicleOverview';
import { VehicleSection } from './VehicleSection';

interface VehicleFileProps {
  detailQuery: UseQueryResult<VehicleDetail>;
  /** Available before the detail if the vehicle is in a cached list. */
  summary: VehicleSummary | undefined;
}

export function VehicleFile({ detailQuery, summary }: VehicleFileProps): ReactNode {
  const { t } = useTranslation('navigation');
  const user = useCurrentUser();
  // Predicted until the detail loads, so that the buttons do not shift under the user's finger.
  const isShareExpected = user.role === 'admin' || summary?.driverId === user.id;
  const { canEdit = false, canShare = isShareExpected } = detailQuery.data ?? {};

  const skeleton = (
    <SkeletonGroup>
      {!summary && <Skeleton height={208} radius={radii.card} />}
      {!summary && <Skeleton height={76} radius={radii.card} />}
      <RowGroupSkeleton rowCount={5} />
    </SkeletonGroup>
  );

  return (
    <ScrollContent onRefresh={detailQuery.refetch}>
      {summary && (
        <>
          <ConnectivityBanner message={canEdit ? t('connectivity.readOnly') : undefined} />
          <VehicleOverview vehicle={summary} />
          <VehicleActions vehicleId={summary.id} canShare={canShare} />
        </>
      )}
      <QueryView query={detailQuery} skeleton={skeleton}>
        {(vehicle) => <VehicleDetails vehicle={vehicle} />}
      </QueryView>
    </ScrollContent>
  );
}

function VehicleDetails({ vehicle }: { vehicle: VehicleDetail }): ReactNode {
  const { t } = useTranslation('vehicles');
  const serverTime = useServerTime(60_000);

  return (
    <>
      <VehicleSection vehicle={vehicle} />
      <TerminalSection vehicle={vehicle} serverTime={serverTime} />
      {vehicle.isShareMember && <LeaveShareButton vehicle={vehicle} />}
      <Text variant="caption" color="textSecondary" align="center">
        {t('file.updated', { day: formatDay(vehicle.updatedAt, serverTime) })}
      </Text>
    </>
  );
}
