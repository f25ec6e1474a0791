import { storageKeys } from '../../../storageKeys';
import { expoTokenStore } from '../tokenStore';

// expo-secure-store validates keys in JavaScript, so this runs its real validation.
it.each([storageKeys.token, storageKeys.revocationQueue])('accepts the key %s', async (key) => {
  await expect(expoTokenStore.setItem(key, 'token-1')).resolves.toBeUndefined();
});
