import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwake } from '../types';

let lockCount = 0;

export const expoKeepAwake: KeepAwake = {
  acquireLock() {
    // Each lock has its own tag, so that releasing one leaves the others active.
    const tag = `lock-${++lockCount}`;
    const isActivated = activateKeepAwakeAsync(tag).then(
      () => true,
      () => false,
    );
    return async () => {
      if (await isActivated) await deactivateKeepAwake(tag).catch(console.warn);
    };
  },
};
