import type { Database } from 'better-sqlite3';

import type { RecordKind } from '../../src/utils/domain/records';
import { Refusal, unauthenticated } from '../refusal';

/** Gives the JSON of the page of changes that follows a cursor. */
export type Pull = (uid: string, since: string | undefined, limit: number) => Promise<Buffer>;

const PAGE_START = Buffer.from('{"items":[');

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
  const selectAny = db.prepare<[string, number]>(`SELECT 1 FROM ${kind} WHERE uid = ? AND version > ?`).pluck();
  // As a blob the items reach the socket without becoming a JavaScript string. A bare `LIMIT ?` would make
  // SQLite compile the statement again on every call.
  const selectPage = db.prepare<[string, number, number], { items: Buffer | null; last: number }>(`
    SELECT CAST(group_concat(item) AS BLOB) AS items, max(version) AS last FROM (
      SELECT version, coalesce(json, '{"id":"' || id || '","deleted":true}') AS item
      FROM ${kind} WHERE uid = ? AND version > ? ORDER BY version LIMIT CAST(? AS INTEGER)
    )`);

  return async (uid, since, limit) => {
    const account = selectAccount.get(uid);
    if (!account) throw unauthenticated();
    const prefix = `${account.epoch}-${kind}-`;
    const after = since ? versionIn(since, prefix, account.latest) : 0;

    const page = after < account.latest ? selectPage.get(uid, after, limit) : undefined;
    const hasMore = page?.items ? selectAny.get(uid, page.last) !== undefined : false;
    const cursor = prefix + (page && hasMore ? page.last : account.latest);
    const end = Buffer.from(`],"cursor":"${cursor}","hasMore":${hasMore}}`);
    return Buffer.concat(page?.items ? [PAGE_START, page.items, end] : [PAGE_START, end]);
  };
}
