import { createHmac } from 'node:crypto';

/** Gives the same text unrelated hashes for different purposes, so that none can stand in for another. */
export type KeyedHash = (purpose: string, text: string) => string;

export function createKeyedHash(signingKey: Buffer): KeyedHash {
  return (purpose, text) => createHmac('sha256', signingKey).update(`${purpose}\0${text}`).digest('base64url');
}
