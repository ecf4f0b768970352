import type { RecordKind } from './records';
import type { FirearmFields, ProfileFields, PurchaseFields } from './schemas';

export type ChangeKind = RecordKind | 'profile';
type ChangeMethod = 'POST' | 'PATCH' | 'PUT' | 'DELETE';
export type ChangedFields = Partial<FirearmFields> | Partial<PurchaseFields> | Partial<ProfileFields>;

/** One write as it goes to the server. */
export interface Change {
  kind: ChangeKind;
  recordId: string;
  method: ChangeMethod;
  fields: ChangedFields;
  idempotencyKey: string;
}

/** A change that a delete on another phone overtook. */
export interface LostChange {
  id: number;
  /** Names the record, which no longer exists. */
  title: string;
  method: ChangeMethod;
  fields: ChangedFields;
}

export type SyncState = 'synced' | 'pending' | 'flagged';

/** Half of a pair from one phone and half from another would give a total that nobody typed. */
const PAIRS = [
  ['pricePerBoxMinor', 'currency'],
  ['boxes', 'roundsPerBox'],
];

export function changedFields<T extends object>(before: Partial<T>, after: T): Partial<T> {
  const differs = (name: string): boolean => before[name as keyof T] !== after[name as keyof T];
  const travels = (name: string): boolean => (PAIRS.find((pair) => pair.includes(name)) ?? [name]).some(differs);
  return Object.fromEntries(Object.entries(after).filter(([name]) => travels(name))) as Partial<T>;
}
