import { createContext } from 'react';

import { useRequiredContext } from '../../context/useRequiredContext';
import type { SosQueue } from './SosQueue';
import type { QueuedCall } from './types';

interface SosQueueValue {
  queue: SosQueue;
  /** Undefined until device storage has been read. */
  queuedCall: QueuedCall | null | undefined;
}

export const SosQueueContext = createContext<SosQueueValue | null>(null);

export function useSosQueue(): SosQueueValue {
  return useRequiredContext(SosQueueContext, 'SosQueueProvider');
}
