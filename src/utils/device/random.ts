import { getRandomValues, randomUUID } from 'expo-crypto';

import type { Random } from './types';

/** expo-crypto has its own browser side, so this file needs no web twin. */
export const random: Random = {
  uuid: randomUUID,
  key() {
    // Not getRandomBytes, which can fall back to Math.random in a debug build.
    const bytes = getRandomValues(new Uint8Array(32));
    return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  },
};
