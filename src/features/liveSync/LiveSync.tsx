import { useAccountSync } from './useAccountSync';
import { useLiveSync } from './useLiveSync';

/** A component of its own, so that connection changes do not re-render the navigator. */
export function LiveSync(): null {
  useAccountSync();
  useLiveSync();
  return null;
}
