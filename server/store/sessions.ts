import type { RefreshToken, SessionRef } from '../auth/tokens';
import { DAY } from '../time';
import type { StoreContext } from './context';

const IDLE_LIFETIME = 180 * DAY;

export interface Session {
  uid: string;
  signedInAt: number;
}

export interface Sessions {
  open(session: SessionRef, tokenHash: string): Promise<void>;
  find(session: SessionRef): Promise<Session | undefined>;
  /** Accepts the token used last and its successors. Any other is in two hands, and ends the session. */
  renew(token: RefreshToken): Promise<boolean>;
  end(session: SessionRef): Promise<void>;
}

export function createSessions({ db, now, commit, commitFor }: StoreContext): Sessions {
  const prune = db.prepare('DELETE FROM sessions WHERE expires_at <= ?');
  const insert = db.prepare(
    'INSERT INTO sessions (uid, id, token_hash, signed_in_at, expires_at) VALUES (?, ?, ?, ?, ?)',
  );
  const selectSignedInAt = db
    .prepare<[string, string], number>('SELECT signed_in_at FROM sessions WHERE uid = ? AND id = ?')
    .pluck();
  const rotate = db.prepare(`
    UPDATE sessions SET token_hash = :hash, expires_at = :now + ${IDLE_LIFETIME}
    WHERE uid = :uid AND id = :sessionId AND token_hash IN (:hash, :parentHash) AND expires_at > :now`);
  const remove = db.prepare<SessionRef>('DELETE FROM sessions WHERE uid = :uid AND id = :sessionId');

  return {
    open: ({ uid, sessionId }, tokenHash) =>
      commitFor(uid, () => {
        prune.run(now());
        insert.run(uid, sessionId, tokenHash, now(), now() + IDLE_LIFETIME);
      }),

    async find({ uid, sessionId }) {
      const signedInAt = selectSignedInAt.get(uid, sessionId);
      return signedInAt === undefined ? undefined : { uid, signedInAt };
    },

    renew: (token) =>
      commit(() => {
        const isGood = rotate.run({ ...token, now: now() }).changes > 0;
        if (!isGood) remove.run(token);
        return isGood;
      }),

    end: (session) => commit(() => void remove.run(session)),
  };
}
