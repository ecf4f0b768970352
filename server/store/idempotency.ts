import { invalid } from '../refusal';
import type { StoreContext } from './context';

export interface Write {
  uid: string;
  /** The request's Idempotency-Key. */
  key: string | undefined;
  /** The method and resource that the key stands for. */
  target: string;
}

/** Commits `apply` together with the write's key, or, if the key was seen before, answers with `repeat`. */
export type CommitOnce = <T>(write: Write, apply: () => T, repeat: () => T) => Promise<T>;

/** Keys live as long as their account, because a phone may stay offline for any time before it retries. */
export function createCommitOnce({ db, commitFor }: StoreContext): CommitOnce {
  const claim = db.prepare<[string, string, string]>(
    'INSERT INTO idempotency_keys (uid, key, target) VALUES (?, ?, ?) ON CONFLICT DO NOTHING',
  );
  const selectTarget = db
    .prepare<[string, string], string>('SELECT target FROM idempotency_keys WHERE uid = ? AND key = ?')
    .pluck();

  return ({ uid, key, target }, apply, repeat) =>
    commitFor(uid, () => {
      if (!key || claim.run(uid, key, target).changes > 0) return apply();
      if (selectTarget.get(uid, key) === target) return repeat();
      // Answering 2xx would tell the phone that a write it never made here was saved.
      throw invalid({ 'idempotency-key': 'This key was already used for another write.' });
    });
}
