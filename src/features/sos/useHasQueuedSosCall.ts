import { use } from 'react';

import { SosQueueContext } from './SosQueueContext';

export function useHasQueuedSosCall(): boolean {
  return Boolean(use(SosQueueContext)?.queuedCall);
}
