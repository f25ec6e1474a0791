import { setStringAsync } from 'expo-clipboard';

import type { Clipboard } from '../types';

export const expoClipboard: Clipboard = {
  async copyText(text) {
    await setStringAsync(text);
  },
};
