import { dropEntries, readServerRecord, reconcileRecordOf } from './cache';
import type { Scope } from './ledger';
import { entriesOfRecord, entriesUnderFirearm, type Entry, putEntry, removeEntries } from './outbox';

/** Only a record's first entry can be refused, because the later ones are not sent until it has gone. */
async function refusedFirst(scope: Scope, recordId: string): Promise<Entry[]> {
  const entries = await entriesOfRecord(scope, recordId);
  return entries[0]?.refusal ? entries : [];
}

async function isOnServer(scope: Scope, { kind, recordId: id }: Entry): Promise<boolean> {
  return kind === 'profile' || (await readServerRecord(scope, { kind, id })) !== null;
}

/** Drops a refused entry, with the purchases that were waiting for it to create their firearm. */
async function dropRefused(scope: Scope, refused: Entry, dropped: Entry[]): Promise<void> {
  const neverCreated = refused.kind === 'firearms' && !(await isOnServer(scope, refused));
  const under = neverCreated ? await entriesUnderFirearm(scope, refused.recordId) : [];
  await dropEntries(scope, [...dropped, ...under.filter(({ kind }) => kind === 'purchases')]);
}

/**
 * When a refused entry has later ones behind it, they may well put right what was refused. They become one entry
 * in its place, under the key of the last, which has never been sent.
 */
export async function mergeIntoRefused(scope: Scope, recordId: string): Promise<void> {
  const entries = await refusedFirst(scope, recordId);
  const [refused] = entries;
  const last = entries.at(-1);
  if (!refused || !last || last === refused) return;
  if (last.method === 'DELETE') return dropRefused(scope, refused, entries.slice(0, -1));

  // A create that timed out can still arrive after its retry was refused; then there is nothing left to create.
  const method = (await isOnServer(scope, refused)) ? last.method : refused.method;
  const fields = Object.assign({}, ...entries.map((entry) => entry.fields)) as Entry['fields'];
  await removeEntries(scope, entries);
  await putEntry(scope, { ...last, method, fields, savedAt: refused.savedAt }, refused.place);
}

export async function discardRefused(scope: Scope, recordId: string): Promise<void> {
  const entries = await refusedFirst(scope, recordId);
  const [refused] = entries;
  if (!refused) return;
  await dropRefused(scope, refused, entries);
  await reconcileRecordOf(scope, refused);
}
