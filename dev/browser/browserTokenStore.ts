import type { TokenStore } from '../../src/services/device/types';

export const browserTokenStore: TokenStore = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  deleteItem: async (key) => localStorage.removeItem(key),
};
