import type { ReactNode } from 'react';

import { Screen } from '../components/ui';
import { SosView } from '../features/sos/SosView';

export function SosScreen(): ReactNode {
  return (
    <Screen statusBarStyle="light">
      <SosView />
    </Screen>
  );
}
