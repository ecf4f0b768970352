import type { Unlock } from './types';

export const unlock: Unlock = {
  support: async () => 'unavailable',
  prompt: async () => false,
};
