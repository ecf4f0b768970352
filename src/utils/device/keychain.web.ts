import type { Keychain } from './types';

export const keychain: Keychain = {
  read: async (item) => localStorage.getItem(item),
  write: async (item, value) => localStorage.setItem(item, value),
  remove: async (item) => localStorage.removeItem(item),
};
