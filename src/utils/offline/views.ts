import type { FirearmMaker } from '../domain/catalog';
import type { SyncState } from '../domain/changes';
import type { Firearm, Purchase, RecordKind } from '../domain/records';
import { searchKey } from '../domain/search';
import type { CardStats, FirearmStats } from '../domain/stats';
import { parseRecord, readShownRecord } from './cache';
import type { Scope } from './ledger';
import { entriesOfRecord, type Entry } from './outbox';

/** Lists are read a page at a time, so that a long history costs no more to open than a short one. */
export const PAGE_SIZE = 15;

/** The day, creation time and id of the last row read. Lists run newest first. */
export type ListPosition = [string, string, string];
export const LIST_START: ListPosition = ['A', '', ''];

export interface Listed<T> {
  record: T;
  syncState: SyncState;
  position: ListPosition;
}

export type FirearmCardView = Listed<Firearm> & CardStats;

export interface SafeFilter {
  search: string;
  maker: FirearmMaker | null;
}

export interface Refusal {
  recordId: string;
  reason: string;
  /** The server has never had this record, so discarding the change removes it. */
  isNewRecord: boolean;
}

export interface RecordView<T> {
  record: T;
  syncState: SyncState;
  refusal: Refusal | null;
}

interface ListRow {
  shown: string;
  day: string;
  syncState: SyncState;
}

const syncStateWhere = (match: string): string => `(
  SELECT CASE max(refusal_code IS NOT NULL) WHEN 1 THEN 'flagged' WHEN 0 THEN 'pending' ELSE 'synced' END
  FROM outbox WHERE uid = $uid AND ${match}
)`;

const NEXT_PAGE = `(day, created_at, id) < ($day, $createdAt, $id)
  ORDER BY day DESC, created_at DESC, id DESC LIMIT ${PAGE_SIZE}`;

function pageParams({ uid, copy }: Scope, [day, createdAt, id]: ListPosition): Record<string, string | number> {
  return { $uid: uid, $copy: copy, $day: day, $createdAt: createdAt, $id: id };
}

function toListed<T extends Firearm | Purchase>({ shown, day, syncState }: ListRow): Listed<T> {
  const record = parseRecord<T>(shown);
  return { record, syncState, position: [day, record.createdAt, record.id] };
}

export async function listFirearms(scope: Scope, filter: SafeFilter, after: ListPosition): Promise<FirearmCardView[]> {
  const ownPurchases = 'FROM purchases WHERE copy = $copy AND firearm_id = firearms.id';
  const rows = await scope.sql.getAllAsync<ListRow & CardStats>(
    `SELECT shown, day, ${syncStateWhere('firearm_id = firearms.id')} AS syncState,
            (SELECT coalesce(sum(rounds), 0) ${ownPurchases}) AS totalRounds,
            (SELECT max(purchases.day) ${ownPurchases}) AS lastPurchaseOn
     FROM firearms
     WHERE copy = $copy AND ($maker IS NULL OR manufacturer = $maker) AND instr(search_text, $search) AND ${NEXT_PAGE}`,
    { ...pageParams(scope, after), $maker: filter.maker, $search: searchKey(filter.search) },
  );
  return rows.map((row) => ({ ...toListed(row), totalRounds: row.totalRounds, lastPurchaseOn: row.lastPurchaseOn }));
}

export async function listPurchases(scope: Scope, firearmId: string, after: ListPosition): Promise<Listed<Purchase>[]> {
  const rows = await scope.sql.getAllAsync<ListRow>(
    `SELECT shown, day, ${syncStateWhere('record_id = purchases.id')} AS syncState
     FROM purchases WHERE copy = $copy AND firearm_id = $firearmId AND ${NEXT_PAGE}`,
    { ...pageParams(scope, after), $firearmId: firearmId },
  );
  return rows.map(toListed<Purchase>);
}

export async function readStats({ sql, copy }: Scope, firearmId: string): Promise<FirearmStats> {
  const groups = await sql.getAllAsync<{ currency: string | null; purchases: number; rounds: number; spent: string }>(
    `SELECT currency, count(*) AS purchases, sum(rounds) AS rounds, CAST(sum(cost) AS TEXT) AS spent
     FROM purchases WHERE copy = ? AND firearm_id = ? GROUP BY currency ORDER BY currency`,
    copy,
    firearmId,
  );
  return {
    totalRounds: groups.reduce((sum, { rounds }) => sum + rounds, 0),
    purchaseCount: groups.reduce((sum, { purchases }) => sum + purchases, 0),
    totalSpentMinor: Object.fromEntries(groups.flatMap(({ currency, spent }) => (currency ? [[currency, spent]] : []))),
  };
}

export function toRecordView<T>(record: T, [first]: Entry[]): RecordView<T> {
  if (!first?.refusal) return { record, syncState: first ? 'pending' : 'synced', refusal: null };
  const refusal = { recordId: first.recordId, reason: first.refusal, isNewRecord: first.method === 'POST' };
  return { record, syncState: 'flagged', refusal };
}

async function readRecordView<T>(scope: Scope, kind: RecordKind, id: string): Promise<RecordView<T> | null> {
  const record = await readShownRecord(scope, kind, id);
  return record && toRecordView(record as T, await entriesOfRecord(scope, id));
}

export const readFirearm = (scope: Scope, id: string): Promise<RecordView<Firearm> | null> =>
  readRecordView(scope, 'firearms', id);

export const readPurchase = (scope: Scope, id: string): Promise<RecordView<Purchase> | null> =>
  readRecordView(scope, 'purchases', id);
