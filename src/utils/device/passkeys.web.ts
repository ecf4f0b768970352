import type { Passkeys } from './types';

async function finish(ceremony: Promise<Credential | null>): Promise<object | null> {
  try {
    const credential = await ceremony;
    return credential instanceof PublicKeyCredential ? credential.toJSON() : null;
  } catch (error) {
    // Browsers report a dismissed prompt under this name.
    if (error instanceof DOMException && error.name === 'NotAllowedError') return null;
    throw error;
  }
}

export const passkeys: Passkeys = {
  async create(options) {
    const json = options as PublicKeyCredentialCreationOptionsJSON;
    return finish(navigator.credentials.create({ publicKey: PublicKeyCredential.parseCreationOptionsFromJSON(json) }));
  },
  async get(options) {
    const json = options as PublicKeyCredentialRequestOptionsJSON;
    return finish(navigator.credentials.get({ publicKey: PublicKeyCredential.parseRequestOptionsFromJSON(json) }));
  },
};
