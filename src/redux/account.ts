import * as calls from '../utils/api/calls';
import { isRefusal } from '../utils/api/failure';
import { localDay } from '../utils/domain/dates';
import { buildExport } from '../utils/offline/export';
import { readOverview } from '../utils/offline/overview';
import { eraseOwner } from './ownerLifecycle';
import type { Thunk } from './store';

export type PasskeyOutcome = 'added' | 'cancelled' | 'sign-in-again';

export function addPasskey(): Thunk<Promise<PasskeyOutcome>> {
  return async (_dispatch, _, { owner: { session }, device }) => {
    try {
      const { challengeId, options } = await session.call(calls.passkeyOptions('register'));
      const credential = await device.passkeys.create(options);
      if (!credential) return 'cancelled';
      await session.call(calls.registerPasskey(challengeId, credential));
      return 'added';
    } catch (error) {
      if (isRefusal(error, 'REAUTH_REQUIRED')) return 'sign-in-again';
      throw error;
    }
  };
}

/** False when this device does not have all of the owner's records yet, so that a file would be incomplete. */
export function exportData(onProgress: (fraction: number) => void): Thunk<Promise<boolean>> {
  return async (_dispatch, _, runtime) => {
    const { owner, device, network } = runtime;
    const now = network.clock.now();
    const options = { email: owner.email, exportedAt: new Date(now).toISOString(), onProgress };
    const json = await owner.ledger.read((scope) => buildExport(scope, options));
    if (json === null || runtime.active !== owner) return false;
    await device.exportFile.share(`register-${localDay(now)}.json`, json);
    return true;
  };
}

/** Tries to send the queue and signs out if that empties it. Otherwise resolves with the number left unsent. */
export function signOutIfSynced(): Thunk<Promise<number>> {
  return async (dispatch, _, { owner }) => {
    const before = await owner.ledger.read(readOverview);
    if (before.unsentCount > 0) await owner.sync.request();
    const after = await owner.ledger.read(readOverview);
    // Changes that this very sync found overtaken by a delete count too, or their notice would be wiped unread.
    const unsent = after.unsentCount + Math.max(0, after.lostChanges.length - before.lostChanges.length);
    if (unsent === 0) await dispatch(eraseOwner(null, owner));
    return unsent;
  };
}

export function signOutAndDiscard(): Thunk {
  return eraseOwner(null);
}

export function deleteAccount(): Thunk {
  return async (dispatch, _, { owner }) => {
    try {
      await owner.session.call(calls.deleteAccount());
    } catch (error) {
      // Only the reply may have been lost. If so, a sync learns that the account is gone and wipes the device.
      void owner.sync.request();
      throw error;
    }
    await dispatch(eraseOwner('account-deleted', owner));
  };
}
