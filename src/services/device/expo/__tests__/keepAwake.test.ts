import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { expoKeepAwake } from '../keepAwake';

jest.mock('expo-keep-awake');

it('keeps the second lock active when the first is released', async () => {
  const activeTags = new Set<string | undefined>();
  jest.mocked(activateKeepAwakeAsync).mockImplementation(async (tag) => void activeTags.add(tag));
  jest.mocked(deactivateKeepAwake).mockImplementation(async (tag) => void activeTags.delete(tag));
  const releaseFirstLock = expoKeepAwake.acquireLock();
  expoKeepAwake.acquireLock();

  releaseFirstLock();
  await jest.advanceTimersByTimeAsync(0);

  expect(activeTags.size).toBe(1);
});
