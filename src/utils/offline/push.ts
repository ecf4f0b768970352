import { putProfile, writeRecord } from '../api/calls';
import { failureOf } from '../api/failure';
import type { Session } from '../api/session';
import type { DeleteMarker, RecordKind } from '../domain/records';
import { dropEntries, readServerRecord, reconcileRecordOf, storeServerRecords } from './cache';
import type { Ledger, Scope } from './ledger';
import { type Entry, markRefused, nextSendable, removeEntries } from './outbox';
import { storeProfile } from './owners';
import { mergeIntoRefused } from './refusals';

/** What the server's answer means for the database. It runs as one transaction. */
type Settlement = (scope: Scope) => Promise<unknown>;

/** The entry is left for `reconcile`, which decides whether the owner has to be told that it was lost. */
function gone(kind: RecordKind, id: string): Settlement {
  const marker: DeleteMarker = { id, deleted: true };
  return (scope) => storeServerRecords(scope, kind, [marker]);
}

/**
 * The server has no such record. If it never had, no marker is kept: the create may yet arrive from a request that
 * timed out, and a marker would hide that record from this phone alone, for good.
 */
function nothingToDelete(kind: RecordKind, entry: Entry): Settlement {
  const id = entry.recordId;
  return async (scope) =>
    (await readServerRecord(scope, { kind, id })) ? gone(kind, id)(scope) : dropEntries(scope, [entry]);
}

async function accepted(session: Session, entry: Entry): Promise<Settlement> {
  const { kind } = entry;
  if (kind === 'profile') {
    const profile = await session.call(putProfile(entry));
    return (scope) => storeProfile(scope, profile).then(() => removeEntries(scope, [entry]));
  }
  const record = await session.call(writeRecord(entry));
  if (!record) return gone(kind, entry.recordId);
  return (scope) => storeServerRecords(scope, kind, [record]).then(() => removeEntries(scope, [entry]));
}

function refused(entry: Entry, error: unknown): Settlement {
  const failure = failureOf(error);
  if (failure?.kind !== 'refused') throw error;
  const { code, message } = failure;
  const { kind, method, recordId } = entry;
  if (kind !== 'profile' && code === 'DELETED') return gone(kind, recordId);
  if (kind !== 'profile' && code === 'NOT_FOUND' && method === 'DELETE') return nothingToDelete(kind, entry);
  return (scope) => markRefused(scope, entry, code, message).then(() => mergeIntoRefused(scope, recordId));
}

/** Sends the queue in order. It stops, by rejecting, at the first entry that gets no answer. */
export async function push(ledger: Ledger, session: Session, onChange: () => void): Promise<void> {
  let next = await ledger.read((scope) => nextSendable(scope, 0));
  while (next) {
    const entry = next;
    const settle = await accepted(session, entry).catch((error: unknown) => refused(entry, error));
    next = await ledger.write(async (scope) => {
      await settle(scope);
      await reconcileRecordOf(scope, entry);
      return nextSendable(scope, entry.place);
    });
    onChange();
  }
}
