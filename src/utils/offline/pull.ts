import { getProfile, pullPage, type ServerRecord } from '../api/calls';
import { isRefusal } from '../api/failure';
import type { Session } from '../api/session';
import type { RecordKind } from '../domain/records';
import { reconcile, storeServerRecords } from './cache';
import { type PullTarget, readPullTarget, showStagedCopy, stageFullPull, storeCursor } from './copies';
import type { Ledger, Scope } from './ledger';
import { queuedRecords } from './outbox';
import { storeProfile } from './owners';

interface PullOptions {
  pageSize: number;
  onChange(): void;
  onReceived(recordCount: number): void;
}

export async function pullProfile(ledger: Ledger, session: Session): Promise<boolean> {
  const profile = await session.call(getProfile()).catch((error: unknown) => {
    if (isRefusal(error, 'NOT_FOUND')) return null;
    throw error;
  });
  return ledger.write((scope) => storeProfile(scope, profile));
}

/** Lays the queue over the given records again, or over all records. */
async function reconcileQueue(scope: Scope, records?: ServerRecord[]): Promise<void> {
  const ids = records && new Set(records.map(({ id }) => id));
  for (const ref of await queuedRecords(scope)) {
    if (!ids || ids.has(ref.id)) await reconcile(scope, ref);
  }
}

async function pullKind(
  ledger: Ledger,
  session: Session,
  kind: RecordKind,
  target: PullTarget,
  options: PullOptions,
): Promise<void> {
  let since = target[kind];
  for (let hasMore = true; hasMore;) {
    const page = await session.call(pullPage(kind, since, options.pageSize));
    if (page.items.length === 0 && page.cursor === since) return;
    await ledger.write(async (shown) => {
      const scope = { ...shown, copy: target.copy };
      await storeServerRecords(scope, kind, page.items);
      await storeCursor(scope, kind, page.cursor);
      if (target.role === 'shown') await reconcileQueue(scope, page.items);
    });
    if (target.role === 'staged') options.onReceived(page.items.length);
    else if (page.items.length > 0) options.onChange();
    ({ cursor: since, hasMore } = page);
  }
}

async function pullToEnd(ledger: Ledger, session: Session, options: PullOptions): Promise<void> {
  const target = await ledger.read(readPullTarget);
  await pullKind(ledger, session, 'firearms', target, options);
  await pullKind(ledger, session, 'purchases', target, options);
  if (target.role === 'shown') return;
  await ledger.write(async (scope) => {
    await showStagedCopy(scope);
    await reconcileQueue({ ...scope, copy: target.copy });
  });
  options.onChange();
}

export async function pullRecords(ledger: Ledger, session: Session, options: PullOptions): Promise<void> {
  try {
    await pullToEnd(ledger, session, options);
  } catch (error) {
    if (!isRefusal(error, 'CURSOR_INVALID')) throw error;
    await ledger.write(({ sql, uid }) => stageFullPull(sql, uid));
    await pullToEnd(ledger, session, options);
  }
}
