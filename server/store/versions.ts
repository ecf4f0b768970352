import type { Database } from 'better-sqlite3';

/** Advances an owner's change counter by `count`, and gives the first of the versions so reserved. */
export type ReserveVersions = (uid: string, count?: number) => number;

export function createReserveVersions(db: Database): ReserveVersions {
  const select = db.prepare<[string], number>('SELECT version FROM accounts WHERE uid = ?').pluck();
  const advance = db.prepare('UPDATE accounts SET version = version + ? WHERE uid = ?');
  return (uid, count = 1) => {
    const first = select.get(uid)! + 1;
    advance.run(count, uid);
    return first;
  };
}
