import { Children, type PropsWithChildren, type ReactNode } from 'react';

import { spacing } from '../../theme';
import { Card } from './Card';
import { Divider } from './Divider';

/** A card with a divider between its direct children. */
export function RowGroup({ children }: PropsWithChildren): ReactNode {
  return (
    <Card isPadded={false}>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider inset={spacing.card} />}
          {row}
        </>
      ))}
    </Card>
  );
}
