import { rateLimited } from '../refusal';
import type { StoreContext } from './context';

/** Both methods are for use inside a commit. */
export interface Quota {
  refuseIfSpent(subject: string): void;
  spend(subject: string): void;
}

/** At most `max` attempts in any `window`. They are stored, so a restart resets nothing, but only as hashes. */
export function createQuota({ db, now, keyedHash }: StoreContext, name: string, max: number, window: number): Quota {
  const selectNextFree = db
    .prepare<[string, number], number>(
      `SELECT expires_at FROM attempts WHERE subject_hash = ? AND expires_at > ?
       ORDER BY expires_at DESC LIMIT 1 OFFSET ${max - 1}`,
    )
    .pluck();
  const prune = db.prepare('DELETE FROM attempts WHERE expires_at <= ?');
  const insert = db.prepare('INSERT INTO attempts (subject_hash, expires_at) VALUES (?, ?)');

  return {
    refuseIfSpent(subject) {
      const nextFree = selectNextFree.get(keyedHash(name, subject), now());
      if (nextFree !== undefined) throw rateLimited(nextFree - now());
    },

    spend(subject) {
      prune.run(now());
      insert.run(keyedHash(name, subject), now() + window);
    },
  };
}
