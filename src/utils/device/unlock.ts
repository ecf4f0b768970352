import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import type { Unlock } from './types';

export const unlock: Unlock = {
  async support() {
    return (await getEnrolledLevelAsync()) === SecurityLevel.NONE ? 'no-passcode' : 'ready';
  },
  prompt(reason) {
    return authenticateAsync({ promptMessage: reason }).then(
      (result) => result.success,
      () => false,
    );
  },
};
