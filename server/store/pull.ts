import type { Database } from 'better-sqlite3';

import type { RecordKind } from '../../src/utils/domain/records';
import { Refusal, unauthenticated } from '../refusal';

/** Gives the JSON of the page of changes that follows a cursor. */
export type Pull = (uid: string, since: string | undefined, limit: number) => Promise<Buffer>;

function versionIn(cursor: string, prefix: string, latest: number): number {
  const digits = cursor.slice(prefix.length);
  if (cursor.startsWith(prefix) && /^\d+$/.test(digits) && Number(digits) <= latest) return Number(digits);
  throw new Refusal('CURSOR_INVALID', 'This cursor cannot be continued. Pull from the start.');
}

/** A cursor holds the account's epoch, which a restore replaces, so it fits one owner, kind and history. */
export function createPull(db: Database, kind: RecordKind): Pull {
  const selectAccount = db.prepare<[string], { epoch: string; latest: number }>(
    'SELECT cursor_epoch AS epoch, version AS latest FROM accounts WHERE uid = ?',
  );
  // A bare `OFFSET ?` would make SQLite compile the statement again on every call.
  const selectPageEnd = db
    .prepare<[string, number, number], number>(
      `SELECT version FROM ${kind} WHERE uid = ? AND version > ? ORDER BY version LIMIT 2 OFFSET CAST(? AS INTEGER)`,
    )
    .pluck();
  // As one blob the page reaches the socket without becoming a JavaScript string or being copied again.
  const selectPage = db
    .prepare<[string, string, number, number], Buffer>(
      `SELECT CAST(concat('{"items":[', group_concat(item), ?) AS BLOB) FROM (
        SELECT coalesce(json, '{"id":"' || id || '","deleted":true}') AS item
        FROM ${kind} WHERE uid = ? AND version > ? AND version <= ? ORDER BY version
      )`,
    )
    .pluck();

  return async (uid, since, limit) => {
    const account = selectAccount.get(uid);
    if (!account) throw unauthenticated();
    const prefix = `${account.epoch}-${kind}-`;
    const after = since ? versionIn(since, prefix, account.latest) : 0;

    const [lastInPage, firstBeyond] = after < account.latest ? selectPageEnd.all(uid, after, limit - 1) : [];
    const hasMore = firstBeyond !== undefined;
    const upTo = hasMore ? lastInPage! : account.latest;
    return selectPage.get(`],"cursor":"${prefix}${upTo}","hasMore":${hasMore}}`, uid, after, upTo)!;
  };
}
