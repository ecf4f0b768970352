import type { Database } from 'better-sqlite3';

import type { RecordKind } from '../../src/utils/domain/records';
import { Refusal } from '../refusal';

const NOUNS: Record<RecordKind, string> = { firearms: 'firearm', purchases: 'purchase' };

/** The only way to read one record. Each method gives its JSON, and refuses anyone but its owner. */
export interface OwnRecords {
  /** Undefined for an unused id, and null for a deleted record. */
  find(uid: string, id: string): string | null | undefined;
  /** Null for a deleted record. */
  known(uid: string, id: string): string | null;
  live(uid: string, id: string): string;
}

export function createOwnRecords(db: Database, kind: RecordKind): OwnRecords {
  const select = db.prepare<[string], { uid: string; json: string | null }>(
    `SELECT uid, json FROM ${kind} WHERE id = ?`,
  );

  const find: OwnRecords['find'] = (uid, id) => {
    const row = select.get(id);
    if (row && row.uid !== uid) throw new Refusal('FORBIDDEN', `This ${NOUNS[kind]} is not in your safe.`);
    return row?.json;
  };

  const known: OwnRecords['known'] = (uid, id) => {
    const json = find(uid, id);
    if (json === undefined) throw new Refusal('NOT_FOUND', `There is no such ${NOUNS[kind]}.`);
    return json;
  };

  const live: OwnRecords['live'] = (uid, id) => {
    const json = known(uid, id);
    if (json === null) throw new Refusal('DELETED', `This ${NOUNS[kind]} was deleted.`);
    return json;
  };

  return { find, known, live };
}
