import { DAY, HOUR, MINUTE } from '../time';
import type { StoreContext } from './context';
import { createQuota } from './quotas';

export const CODE_LIFETIME = 10 * MINUTE;
const TRIES_PER_CODE = 5;

export interface Codes {
  /** Counts a send, or refuses one over the limits. */
  allowSend(email: string, clientAddress: string): Promise<void>;
  /** Makes this the address's only code. */
  replace(email: string, code: string): Promise<void>;
  /** Uses up a right code, and counts a wrong one. */
  redeem(email: string, code: string): Promise<boolean>;
}

export function createCodes(context: StoreContext): Codes {
  const { db, now, keyedHash, commit } = context;
  const sendsToAddress = createQuota(context, 'sends to address', 5, 15 * MINUTE);
  const sendsByClient = createQuota(context, 'sends by client', 60, HOUR);
  const wrongTries = createQuota(context, 'wrong tries', 20, DAY);

  const prune = db.prepare('DELETE FROM codes WHERE expires_at <= ?');
  const insert = db.prepare('REPLACE INTO codes (email_hash, code_hash, tries_left, expires_at) VALUES (?, ?, ?, ?)');
  const useTry = db
    .prepare<[string, number], string>(
      `UPDATE codes SET tries_left = tries_left - 1
       WHERE email_hash = ? AND tries_left > 0 AND expires_at > ? RETURNING code_hash`,
    )
    .pluck();
  const remove = db.prepare('DELETE FROM codes WHERE email_hash = ?');

  const emailHash = (email: string): string => keyedHash('address', email);
  const codeHash = (email: string, code: string): string => keyedHash('code', `${email} ${code}`);

  return {
    allowSend: (email, clientAddress) =>
      commit(() => {
        sendsByClient.refuseIfSpent(clientAddress);
        sendsToAddress.refuseIfSpent(email);
        sendsByClient.spend(clientAddress);
        sendsToAddress.spend(email);
      }),

    replace: (email, code) =>
      commit(() => {
        prune.run(now());
        insert.run(emailHash(email), codeHash(email, code), TRIES_PER_CODE, now() + CODE_LIFETIME);
      }),

    redeem: (email, code) =>
      commit(() => {
        wrongTries.refuseIfSpent(email);
        const liveHash = useTry.get(emailHash(email), now());
        if (liveHash === undefined) return false;
        const isRight = liveHash === codeHash(email, code);
        if (isRight) remove.run(emailHash(email));
        else wrongTries.spend(email);
        return isRight;
      }),
  };
}
