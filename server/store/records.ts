import type { RecordHeader, RecordKind } from '../../src/utils/domain/records';
import { Refusal } from '../refusal';
import { timestamp } from '../time';
import type { StoreContext } from './context';
import { createCommitOnce, type Write } from './idempotency';
import { createOwnRecords } from './ownership';
import { createPull, type Pull } from './pull';
import { createReserveVersions } from './versions';

/** Gives the owner's fields after a change, or refuses. It runs inside the commit, so no edit can come between. */
export type Revise<Fields = object> = (current?: Fields) => Fields;

/** Records are kept and returned as the JSON that the API sends, so that reading one costs no conversion. */
export interface Records<Fields = object> {
  get(uid: string, id: string): Promise<string>;
  pull: Pull;
  create(write: Write, id: string, revise: Revise<Fields>): Promise<string>;
  update(write: Write, id: string, revise: Revise<Fields>): Promise<string>;
  remove(write: Write, id: string): Promise<void>;
}

/** What differs between the kinds of record. */
export interface RecordTable<Fields> {
  /** Refuses a record that conflicts with the owner's others. */
  save(record: RecordHeader & Fields, json: string, previous?: Fields): void;
  markDeleted(uid: string, id: string, version: number): void;
}

export function createRecords<Fields>(
  context: StoreContext,
  kind: RecordKind,
  table: RecordTable<Fields>,
): Records<Fields> {
  const { db, now } = context;
  const own = createOwnRecords(db, kind);
  const reserveVersions = createReserveVersions(db);
  const commitOnce = createCommitOnce(context);

  function save(uid: string, id: string, fields: Fields, previous?: RecordHeader & Fields): string {
    const updatedAt = timestamp(now());
    const record = {
      id,
      ownerUid: uid,
      ...fields,
      createdAt: previous?.createdAt ?? updatedAt,
      updatedAt,
      version: reserveVersions(uid),
      deleted: false as const,
    };
    const json = JSON.stringify(record);
    table.save(record, json, previous);
    return json;
  }

  function create(uid: string, id: string, revise: Revise<Fields>): string {
    if (own.find(uid, id) === undefined) return save(uid, id, revise());
    // An id whose record was deleted is refused as that.
    own.live(uid, id);
    throw new Refusal('ID_EXISTS', 'This id is already in use.');
  }

  function update(uid: string, id: string, revise: Revise<Fields>): string {
    const current = JSON.parse(own.live(uid, id));
    return save(uid, id, revise(current), current);
  }

  const saveOnce =
    (change: typeof create): Records<Fields>['create'] =>
    (write, id, revise) =>
      commitOnce(
        write,
        () => change(write.uid, id, revise),
        () => own.live(write.uid, id),
      );

  return {
    get: async (uid, id) => own.live(uid, id),
    pull: createPull(db, kind),
    create: saveOnce(create),
    update: saveOnce(update),
    remove(write, id) {
      const removeIfLive = (): void => {
        if (own.known(write.uid, id)) table.markDeleted(write.uid, id, reserveVersions(write.uid));
      };
      return commitOnce(write, removeIfLive, removeIfLive);
    },
  };
}
