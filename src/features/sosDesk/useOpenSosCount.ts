import { useWaitingCalls } from './queries';

/** The number of unacknowledged calls, for the tab badge. */
export function useOpenSosCount(): number {
  return useWaitingCalls().length;
}
