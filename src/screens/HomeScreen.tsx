import type { ReactNode } from 'react';

import { Screen } from '../components/ui';

export function HomeScreen(): ReactNode {
  return <Screen title="Home" />;
}
