import { Passkey, type PasskeyCreateRequest, type PasskeyError, type PasskeyGetRequest } from 'react-native-passkey';

import type { Passkeys } from './types';

async function finish(ceremony: Promise<{ id: string }>): Promise<object | null> {
  try {
    const credential = await ceremony;
    // WebAuthn's JSON form requires these three, and the platforms leave them out at times.
    return { type: 'public-key', clientExtensionResults: {}, ...credential, rawId: credential.id };
  } catch (thrown) {
    // The library throws plain objects.
    const { error, message } = thrown as PasskeyError;
    if (error === 'UserCancelled') return null;
    throw new Error(message, { cause: error });
  }
}

export const passkeys: Passkeys = {
  create: (options) => finish(Passkey.create(options as PasskeyCreateRequest)),
  get: (options) => finish(Passkey.get(options as PasskeyGetRequest)),
};
