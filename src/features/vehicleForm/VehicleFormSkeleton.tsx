import type { ReactNode } from 'react';

import {
  Card,
  RowGroupSkeleton,
  ScrollContent,
  Skeleton,
  SkeletonGroup,
} from '../../components/ui';
import { radii, sizes } from '../../theme';

export function VehicleFormSkeleton(): ReactNode {
  return (
    <ScrollContent>
      <SkeletonGroup>
        <Card>
          <Skeleton width={56} height={56} radius={radii.control} />
          <Skeleton width="20%" />
          <Skeleton height={sizes.control} radius={radii.control} />
          <Skeleton height={64} radius={radii.control} />
          <Skeleton width="30%" />
          <Skeleton height={sizes.control} radius={radii.control} />
        </Card>
        <RowGroupSkeleton rowCount={4} />
      </SkeletonGroup>
    </ScrollContent>
  );
}
